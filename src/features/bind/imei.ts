import { z } from 'zod';

const IMEI_LENGTH = 15;

/** Returns the digits of a typed IMEI, or of the IMEI in a scanned label such as "IMEI1:353413532150362;SN:42". */
export function extractImeiDigits(text: string): string {
  const compactText = text.normalize('NFKC').replace(/[\s\p{Pd}/.]/gu, '');
  const labeledImei = /IMEI(?:[12](?=[:=]))?[:=]?(\d{15})(?!\d)/i.exec(compactText)?.[1];
  return labeledImei ?? compactText.replace(/\D/g, '');
}

function hasValidCheckDigit(digits: string): boolean {
  const total = [...digits].reverse().reduce((sum, digit, index) => {
    const value = Number(digit) * (index % 2 === 1 ? 2 : 1);
    return sum + (value > 9 ? value - 9 : value);
  }, 0);
  return total % 10 === 0;
}

export const imeiSchema = z
  .string()
  .overwrite(extractImeiDigits)
  .length(IMEI_LENGTH, { error: `An IMEI has ${IMEI_LENGTH} digits.`, abort: true })
  .refine(hasValidCheckDigit, "That IMEI isn't valid. Check each digit against the label.");

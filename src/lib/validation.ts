import { z } from 'zod';

import { formatPhoneNumber, parsePhoneInput } from './phone';

const MAX_NAME_LENGTH = 60;
const CODE_LENGTH = 6;

/** Returns a schema whose output is `parse(text)`, and which fails with `message` when that is null. */
function createParsedSchema(parse: (text: string) => string | null, message: string): z.ZodType<string, string> {
  return z
    .string()
    .transform((text) => parse(text))
    .pipe(z.string(message));
}

function parseAddress(text: string): string | null {
  if (!text.includes('@')) return parsePhoneInput(text);
  return z.email({ pattern: z.regexes.unicodeEmail }).safeParse(text.trim().toLowerCase()).data ?? null;
}

export function formatAddress(address: string): string {
  return address.includes('@') ? address : formatPhoneNumber(address);
}

export const nameSchema = z
  .string()
  .overwrite((name) => name.replace(/\s+/g, ' ').trim())
  .min(1, 'Enter a name.')
  .refine((name) => [...name].length <= MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

export const phoneSchema = createParsedSchema(parsePhoneInput, 'Enter a full phone number, with its country code.');

export const addressSchema = createParsedSchema(
  parseAddress,
  'Enter an e-mail address, or a phone number with its country code.',
);

export const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/\D/g, ''))
  .length(CODE_LENGTH, `Enter the ${CODE_LENGTH} digits of the code.`);

export const weekdaysSchema = z.array(z.number()).min(1, 'Choose at least one day.');

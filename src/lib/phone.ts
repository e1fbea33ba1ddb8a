import { getLocales } from 'expo-localization';
import { isSupportedCountry, parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';

function getPhoneCountry(): CountryCode | undefined {
  const { regionCode } = getLocales()[0];
  return regionCode && isSupportedCountry(regionCode) ? regionCode : undefined;
}

/** Returns the E.164 form of a typed or pasted number, or null. A national number belongs to `country`. */
export function parsePhoneInput(text: string, country = getPhoneCountry()): string | null {
  if (/\p{L}/u.test(text.replace(/^\s*tel:/i, ''))) return null;
  // Contact apps paste direction marks, non-breaking hyphens and narrow spaces.
  const digits = text.normalize('NFKC').replace(/[^+\p{Nd}]/gu, '');
  const parsed = parsePhoneNumberFromString(digits, country);
  if (parsed?.isValid() && parsed.formatNational().replace(/\D/g, '') === digits) return parsed.number;
  // Digits that are not how `country` writes its numbers can still be valid there, so the Russian form goes first.
  const international = digits.replace(/^00/, '+').replace(/^8(?=\d{10}$)/, '+7');
  const reparsed = parsePhoneNumberFromString(international, country);
  // A data SIM's number can be outside the known ranges, so an international number needs only a possible length.
  const isAcceptable = international.startsWith('+') ? reparsed?.isPossible() : reparsed?.isValid();
  return reparsed && isAcceptable ? reparsed.number : null;
}

export function formatPhoneNumber(e164Number: string): string {
  return parsePhoneNumberFromString(e164Number, { extract: false })?.formatInternational() ?? e164Number;
}

import fc from 'fast-check';

import { parsePhoneInput } from './phone';

test.each([
  ['+49 151 12345678', 'DE', '+4915112345678'],
  ['0151 12345678', 'DE', '+4915112345678'],
  ['(0151) 123-456-78', 'DE', '+4915112345678'],
  ['+49 (0) 151 12345678', 'DE', '+4915112345678'],
  ['0049 151 12345678', 'US', '+4915112345678'],
  ['(202) 555-0142', 'US', '+12025550142'],
  ['8 (916) 123-45-67', 'RU', '+79161234567'],
  ['8 (916) 123-45-67', 'US', '+79161234567'],
  ['8 (916) 123-45-67', 'DE', '+79161234567'],
  ['\u202A+7 916 123\u201145\u201167\u202C', 'DE', '+79161234567'],
  ['tel:+4915112345678', 'US', '+4915112345678'],
] as const)('parses %s in %s as %s', (text, country, expected) => {
  expect(parsePhoneInput(text, country)).toBe(expected);
});

test.each(['', '123', 'Mum', '+49 151 12345678 ext 2'])('refuses "%s"', (text) => {
  expect(parsePhoneInput(text, 'DE')).toBeNull();
});

test('gives the same number for any separators between its digits', () => {
  const separators = fc.array(fc.constantFrom('', ' ', '-', '.', '\u00A0', ')'), { minLength: 14, maxLength: 14 });
  fc.assert(
    fc.property(separators, (gaps) => {
      const text = [...'+4915112345678'].map((character, index) => character + gaps[index]).join('');
      expect(parsePhoneInput(text, 'US')).toBe('+4915112345678');
    }),
  );
});

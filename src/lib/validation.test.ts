import { addressSchema, codeSchema, nameSchema, phoneSchema } from './validation';

test('normalizes the letter case and surrounding spaces of an e-mail address', () => {
  expect(addressSchema.parse('  Anna@Example.COM ')).toBe('anna@example.com');
});

test('accepts a national phone number as an address', () => {
  expect(addressSchema.parse('0151 12345678')).toBe('+4915112345678');
});

test('accepts a national phone number', () => {
  expect(phoneSchema.parse('0151 12345678')).toBe('+4915112345678');
});

test('accepts a code that was pasted with a space', () => {
  expect(codeSchema.parse(' 123 456')).toBe('123456');
});

test.each(['Мила', '小明', 'Rex 🐶', '<b>Rex</b>', '🐶'.repeat(60)])('keeps the name %s', (name) => {
  expect(nameSchema.parse(name)).toBe(name);
});

test.each(['   ', 'a'.repeat(61)])('refuses the name "%s"', (name) => {
  expect(nameSchema.safeParse(name).success).toBe(false);
});

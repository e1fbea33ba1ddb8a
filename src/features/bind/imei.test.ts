import fc from 'fast-check';

import { imeiSchema } from './imei';

const IMEI = '353413532150362';

test.each([
  '35-341353-215036-2',
  ' 353413 532150 362 ',
  'IMEI:353413532150362',
  'imei 353413532150362',
  'IMEI1:353413532150362;SN:0042',
])('reads the IMEI from "%s"', (text) => {
  expect(imeiSchema.parse(text)).toBe(IMEI);
});

test('refuses every change of one digit', () => {
  fc.assert(
    fc.property(fc.nat(14), fc.integer({ min: 1, max: 9 }), (index, increment) => {
      const changed = `${IMEI.slice(0, index)}${(Number(IMEI[index]) + increment) % 10}${IMEI.slice(index + 1)}`;
      expect(imeiSchema.safeParse(changed).success).toBe(false);
    }),
  );
});

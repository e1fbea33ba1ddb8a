import { computeLevel, decodePcm16 } from './pcm';

test('decodes little-endian signed samples', () => {
  const { buffer } = Uint8Array.of(0x00, 0x40, 0x00, 0x80, 0x00, 0x00);

  expect([...decodePcm16(buffer)]).toEqual([0.5, -1, 0]);
});

test.each([
  [[], 0],
  [[0, 0], 0],
  [[1, -1], 1],
])('gives the samples %j the level %d', (samples, expectedLevel) => {
  expect(computeLevel(Float32Array.from(samples))).toBe(expectedLevel);
});

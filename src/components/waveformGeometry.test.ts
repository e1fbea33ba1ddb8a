import { buildBarPath, resampleLevels } from './waveformGeometry';

test('keeps the greatest level of those that share a bar', () => {
  expect(resampleLevels([0.1, 0.9, 0.4, 0.2], 2)).toEqual([0.9, 0.4]);
});

test('repeats levels when there are more bars than levels', () => {
  expect(resampleLevels([0.2, 0.8], 4)).toEqual([0.2, 0.2, 0.8, 0.8]);
});

test('gives flat bars for no levels', () => {
  expect(resampleLevels([], 2)).toEqual([0, 0]);
});

test('spreads vertically centered bars over the whole width', () => {
  expect(buildBarPath([1, 0], { width: 10, height: 22, barWidth: 2, barGap: 4 })).toBe('M1.0 1.0v20.0M9.0 10.5v1.0');
});

test('draws nothing before the width is known', () => {
  expect(buildBarPath([1], { width: 0, height: 22, barWidth: 3, barGap: 2 })).toBe('');
});

interface BarLayout {
  width: number;
  height: number;
  barWidth: number;
  barGap: number;
}

/** Returns `barCount` levels, each the greatest of the `levels` that it covers. */
export function resampleLevels(levels: readonly number[], barCount: number): number[] {
  return Array.from({ length: barCount }, (_, barIndex) => {
    const startIndex = Math.floor((barIndex * levels.length) / barCount);
    const endIndex = Math.max(startIndex + 1, Math.floor(((barIndex + 1) * levels.length) / barCount));
    return Math.max(0, ...levels.slice(startIndex, endIndex));
  });
}

/** Returns an SVG path with one vertical line per bar, for a stroke of `barWidth` with round caps. */
export function buildBarPath(levels: readonly number[], { width, height, barWidth, barGap }: BarLayout): string {
  const barCount = Math.floor((width + barGap) / (barWidth + barGap));
  const spacing = (width - barWidth) / Math.max(1, barCount - 1);
  return resampleLevels(levels, barCount)
    .map((level, barIndex) => {
      const length = Math.max(1, Math.min(1, level) * (height - barWidth));
      const x = barWidth / 2 + barIndex * spacing;
      return `M${x.toFixed(1)} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
    })
    .join('');
}

import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { defineStyles, space } from '@/theme';

import { AXIS_WIDTH, BarPlot, LevelPlot, PLOT_HEIGHT } from './plots';
import { describeValue, type Metric, type ReportInterval } from './series';

const MAX_LABELED_BAR_COUNT = 7;
const AXIS_LABEL_WIDTH = 72;

interface Props {
  metric: Metric;
  intervals: ReportInterval[];
  /** Draws a percentage as a line, and highlights its lowest value instead of the highest. */
  isLevel?: boolean;
}

/** Returns -1 if there is nothing to draw. */
function findExtremeIndex(values: (number | null)[], isLevel: boolean): number {
  const numbers = values.filter((value) => value !== null);
  const extreme = isLevel ? Math.min(...numbers) : Math.max(...numbers);
  return isLevel || extreme > 0 ? values.indexOf(extreme) : -1;
}

export const ChartCard = memo(function ChartCard({ metric, intervals, isLevel = false }: Props): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [pressedIndex, setPressedIndex] = useState<number>();
  const values = intervals.map(({ stat }) => metric.getValue(stat));
  const extremeIndex = findExtremeIndex(values, isLevel);
  const selectedIndex = pressedIndex ?? extremeIndex;
  const selected = extremeIndex < 0 ? undefined : intervals[selectedIndex];
  const hasValueLabels = !isLevel && intervals.length <= MAX_LABELED_BAR_COUNT;
  const valueLabels = hasValueLabels
    ? intervals.map(({ stat }, index) => (values[index] ? (metric.getQuantity(stat)?.value ?? '') : ''))
    : undefined;
  const plotProps = { values, selectedIndex, width };

  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="subheading">
          {metric.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {selected ? `${selected.name} · ${describeValue(metric, selected.stat)}` : metric.emptyText}
        </Text>
      </View>
      {selected && (
        <View testID={`chart-${metric.label}`} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <View aria-hidden style={styles.plot}>
            {width > 0 && (isLevel ? <LevelPlot {...plotProps} /> : <BarPlot {...plotProps} labels={valueLabels} />)}
          </View>
          {/* The library's bars take no accessibility props, and a short bar is too small to tap. */}
          <View
            role="radiogroup"
            aria-label={metric.title}
            style={[styles.columns, !hasValueLabels && styles.afterAxis]}
          >
            {intervals.map(({ key, name, axisLabel, stat }, index) => (
              <Touchable
                key={key}
                role="radio"
                aria-label={`${name}: ${describeValue(metric, stat)}`}
                aria-checked={index === selectedIndex}
                haptic="select"
                onPress={() => setPressedIndex(index)}
                style={styles.column}
              >
                <Text
                  variant="caption"
                  color="textMuted"
                  isCentered
                  maxFontSizeMultiplier={1.2}
                  style={styles.axisLabel}
                >
                  {axisLabel}
                </Text>
              </Touchable>
            ))}
          </View>
        </View>
      )}
    </Card>
  );
});

const useStyles = defineStyles(() => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  plot: { height: PLOT_HEIGHT + space.xl, pointerEvents: 'none' },
  columns: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, flexDirection: 'row' },
  afterAxis: { left: AXIS_WIDTH },
  column: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'flex-end' },
  axisLabel: { width: AXIS_LABEL_WIDTH, maxWidth: AXIS_LABEL_WIDTH, pointerEvents: 'none' },
}));

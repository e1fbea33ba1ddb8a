import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BarChart, LineChart, type BarChartPropsType, type LineChartPropsType } from 'react-native-gifted-charts';

import { Text } from '@/components/Text';
import { LOW_BATTERY_PERCENT } from '@/features/devices/status';
import { applyOpacity, textStyles, useTheme, type Colors } from '@/theme';

import { getAxisMax } from './series';

export const AXIS_WIDTH = 32;
const BAR_AREA_HEIGHT = 112;
const TOP_MARGIN = 20;
export const PLOT_HEIGHT = BAR_AREA_HEIGHT + TOP_MARGIN;
const BAR_WIDTH_RATIO = 0.72;

interface PlotProps {
  /** Each value gets an equal column of the width that the axis leaves. */
  values: (number | null)[];
  selectedIndex: number;
  width: number;
}

type FrameProps = BarChartPropsType & LineChartPropsType & { width: number };

function getFrameProps(colors: Colors, width: number, hasAxis: boolean): FrameProps {
  const axisWidth = hasAxis ? AXIS_WIDTH : 0;
  return {
    width: width - axisWidth,
    height: BAR_AREA_HEIGHT,
    yAxisExtraHeight: TOP_MARGIN,
    yAxisLabelWidth: axisWidth,
    yAxisThickness: 0,
    yAxisTextStyle: { ...textStyles.mono, fontSize: 11, color: colors.textMuted },
    hideYAxisText: !hasAxis,
    hideRules: !hasAxis,
    noOfSections: 2,
    formatYLabel: (label: string) => String(Number(label)),
    rulesType: 'solid',
    rulesColor: colors.border,
    xAxisColor: colors.border,
    xAxisLabelsHeight: 0,
    endSpacing: 0,
    disableScroll: true,
  };
}

/** With `labels`, each bar carries its value and there is no axis. */
export function BarPlot({ values, selectedIndex, width, labels }: PlotProps & { labels?: string[] }): ReactNode {
  const { colors } = useTheme();
  const frameProps = getFrameProps(colors, width, !labels);
  const columnWidth = frameProps.width / values.length;
  const spacing = columnWidth * (1 - BAR_WIDTH_RATIO);
  const maxValue = Math.max(...values.map((value) => value ?? 0));
  const radius = labels ? 6 : 2;
  const renderLabel = (index: number): ReactNode => (
    <Text
      variant="mono"
      color={index === selectedIndex ? 'text' : 'textMuted'}
      isCentered
      allowFontScaling={false}
      style={[styles.valueLabel, { width: columnWidth, maxWidth: columnWidth }]}
    >
      {labels?.[index]}
    </Text>
  );
  return (
    <BarChart
      {...frameProps}
      data={values.map((value, index) => ({
        value: value ?? 0,
        frontColor: index === selectedIndex ? colors.accent : applyOpacity(colors.accent, 0.45),
        topLabelComponent: labels && (() => renderLabel(index)),
      }))}
      maxValue={labels ? maxValue : getAxisMax(maxValue)}
      barWidth={columnWidth - spacing}
      spacing={spacing}
      initialSpacing={spacing / 2}
      barBorderTopLeftRadius={radius}
      barBorderTopRightRadius={radius}
      disablePress
    />
  );
}

/** A line from 0 to 100 over the columns from the first known value to the last. */
export function LevelPlot({ values, selectedIndex, width }: PlotProps): ReactNode {
  const { colors } = useTheme();
  const frameProps = getFrameProps(colors, width, true);
  const columnWidth = frameProps.width / values.length;
  const firstIndex = values.findIndex((value) => value !== null);
  const lastIndex = values.findLastIndex((value) => value !== null);
  const data = values.slice(firstIndex, lastIndex + 1).map((value, index) => ({
    value: value ?? undefined,
    hideDataPoint: firstIndex + index !== selectedIndex,
    dataPointColor: value !== null && value <= LOW_BATTERY_PERCENT ? colors.danger : colors.success,
  }));
  return (
    <LineChart
      {...frameProps}
      data={data}
      maxValue={100}
      spacing={columnWidth}
      initialSpacing={(firstIndex + 0.5) * columnWidth}
      color={colors.success}
      thickness={2.5}
      dataPointsRadius={4}
    />
  );
}

const styles = StyleSheet.create({ valueLabel: { fontSize: 11, marginBottom: 2 } });

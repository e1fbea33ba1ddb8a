import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/Card';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { defineStyles, MIN_TOUCH_SIZE, space } from '@/theme';

import { describeValue, hasActivity, type Metric, type Metrics, type ReportInterval } from './series';

const MAX_CELL_FONT_MULTIPLIER = 1.15;

interface Props {
  metrics: Metrics;
  intervals: ReportInterval[];
  onSelectDay: (date: string) => void;
}

function TableRow(props: Pick<Props, 'onSelectDay'> & { interval: ReportInterval; columns: Metric[] }): ReactNode {
  const { interval, columns, onSelectDay } = props;
  const { date, name, shortName, stat } = interval;
  const styles = useStyles();
  const label = [name, ...columns.map((metric) => `${metric.label} ${describeValue(metric, stat)}`)].join(', ');
  const cells = (
    <>
      <Text variant="caption" maxFontSizeMultiplier={MAX_CELL_FONT_MULTIPLIER} style={styles.nameCell}>
        {shortName}
      </Text>
      {columns.map((metric) => (
        <Text
          key={metric.label}
          variant="mono"
          color={metric.getValue(stat) ? 'text' : 'textMuted'}
          maxFontSizeMultiplier={MAX_CELL_FONT_MULTIPLIER}
          style={styles.cell}
        >
          {formatCell(metric, interval)}
        </Text>
      ))}
    </>
  );
  return date ? (
    <Touchable aria-label={label} onPress={() => onSelectDay(date)} style={styles.row}>
      {cells}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {cells}
    </View>
  );
}

/** A column has one unit, so a value that its metric would show in another one is shown as a plain number. */
function formatCell(metric: Metric, { stat }: ReportInterval): string {
  const quantity = metric.getQuantity(stat);
  if (!quantity) return '–';
  return quantity.unit === metric.axisUnit ? quantity.value : String(metric.getValue(stat));
}

export function ReportTable({ metrics, intervals, onSelectDay }: Props): ReactNode {
  const styles = useStyles();
  const columns = Object.values(metrics);
  const isDaily = intervals[0]?.date !== undefined;
  return (
    <RowGroup
      title={isDaily ? 'Day by day' : 'Hour by hour'}
      note={isDaily ? 'Tap a day to see its hours.' : undefined}
    >
      <View aria-hidden style={[styles.row, styles.header]}>
        <View style={styles.nameCell} />
        {columns.map(({ label, axisUnit }) => (
          <Text
            key={label}
            variant="caption"
            color="textMuted"
            allowFontScaling={false}
            style={[styles.cell, styles.heading]}
          >
            {`${label}\n${axisUnit}`}
          </Text>
        ))}
      </View>
      {intervals
        .filter(({ isFuture, stat }) => !isFuture || hasActivity(stat))
        .map((interval) => (
          <TableRow key={interval.key} interval={interval} columns={columns} onSelectDay={onSelectDay} />
        ))}
    </RowGroup>
  );
}

const useStyles = defineStyles(() => ({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.lg },
  header: { alignItems: 'flex-start', paddingVertical: space.md },
  nameCell: { flex: 1.1 },
  cell: { flex: 1, textAlign: 'right' },
  heading: { fontSize: 11, lineHeight: 15 },
}));

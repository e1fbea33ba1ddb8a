import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Device } from '@/api/types';
import { Button } from '@/components/Button';
import { EmptyState, QueryView, Skeleton, type QueryState } from '@/components/states';
import { DEVICE_TYPES } from '@/features/devices/deviceTypes';
import { shiftDate } from '@/lib/dates';
import { GUTTER } from '@/theme';

import { getOldestDate, isWholeDay, WHOLE_DAY, type PeriodSelection } from './period';
import type { Timeline } from './route';

interface Props {
  device: Device;
  query: QueryState<Timeline>;
  selection: PeriodSelection;
  today: string;
  onChange: (selection: PeriodSelection) => void;
}

function explainNoMovement(device: Device, { entries, route }: Timeline): string {
  if (route.timesS.length === 0) return `The ${DEVICE_TYPES[device.type].noun} sent no locations.`;
  const placeName = entries[0]?.startPlaceName;
  return `${device.name} stayed ${placeName ? `at ${placeName}` : 'in one place'}.`;
}

/** The panel while there is nothing to play: loading, failed or without a trip. */
export function NoRoutePanel({ device, query, selection, today, onChange }: Props): ReactNode {
  const nextAction = isWholeDay(selection)
    ? { label: 'Show the day before', changes: { date: shiftDate(selection.date, -1) } }
    : { label: 'Show the whole day', changes: WHOLE_DAY };
  const skeleton = (
    <View style={styles.skeleton}>
      <Skeleton heights={[44, 60, 56, 48]} />
    </View>
  );
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <QueryView query={query} skeleton={skeleton}>
        {(timeline) => (
          <EmptyState icon="map" title="No movement in this period" message={explainNoMovement(device, timeline)}>
            <Button
              label={nextAction.label}
              variant="secondary"
              isDisabled={isWholeDay(selection) && selection.date <= getOldestDate(today)}
              onPress={() => onChange({ ...selection, ...nextAction.changes })}
            />
          </EmptyState>
        )}
      </QueryView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
  skeleton: { paddingVertical: GUTTER },
});

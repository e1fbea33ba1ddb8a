import type { ReactNode } from 'react';

import { Card, RowGroup, SectionTitle } from '@/components/Card';
import { RadioRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { QueryView, Skeleton } from '@/components/states';
import { StatRow } from '@/components/StatRow';
import { getDistanceQuantity, getLengthQuantity, getSpeedQuantity, type Units } from '@/lib/units';
import { useIsOnline } from '@/stores/connectivity';

import { UNIT_OPTIONS } from './options';
import { useAccountPreferences } from './queries';

export function UnitsScreen(): ReactNode {
  const isOnline = useIsOnline();
  const [query, savePreferences] = useAccountPreferences();
  return (
    <Screen title="Units" subtitle="For maps, alarms and reports, on all your phones">
      <QueryView query={query} skeleton={<Skeleton heights={[126, 76]} />}>
        {({ units }) => (
          <>
            <RowGroup>
              {(Object.keys(UNIT_OPTIONS) as Units[]).map((option) => (
                <RadioRow
                  key={option}
                  title={UNIT_OPTIONS[option].label}
                  subtitle={UNIT_OPTIONS[option].description}
                  isSelected={option === units}
                  isDisabled={!isOnline}
                  onSelect={() => savePreferences({ units: option })}
                />
              ))}
            </RowGroup>
            <SectionTitle>Example</SectionTitle>
            <Card>
              <StatRow
                stats={[
                  { label: 'Speed', ...getSpeedQuantity(48, units) },
                  { label: 'Trip', ...getDistanceQuantity(26.4, units) },
                  { label: 'Fence', ...getLengthQuantity(200, units) },
                ]}
              />
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { fetchJson } from '@/api/client';
import { RowGroup } from '@/components/Card';
import { ListRow, RadioRow } from '@/components/ListRow';
import { QueryView, Skeleton } from '@/components/states';
import { TextField } from '@/components/TextField';
import { formatTimeZone, getPhoneTimeZone } from '@/lib/time';

const MAX_MATCH_COUNT = 5;

interface Props {
  value: string;
  onChange: (timeZone: string) => void;
}

function TimeZoneSearch({ value, onChange }: Props): ReactNode {
  const [searchText, setSearchText] = useState('');
  const query = useQuery({
    queryKey: ['time-zones'],
    queryFn: () => fetchJson<string[]>('/time-zones'),
    staleTime: Infinity,
    refetchInterval: false,
  });

  function findMatches(timeZones: string[]): string[] {
    const term = searchText.trim().toLowerCase();
    if (!term) return [...new Set([value, getPhoneTimeZone()])];
    return timeZones.filter((zone) => formatTimeZone(zone).toLowerCase().includes(term)).slice(0, MAX_MATCH_COUNT);
  }

  return (
    <>
      <TextField
        label="Time zone"
        placeholder="Search for a city"
        autoFocus
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryView query={query} skeleton={<Skeleton heights={[52]} />}>
        {(timeZones) => {
          const matches = findMatches(timeZones);
          return (
            <RowGroup>
              {matches.map((zone) => (
                <RadioRow
                  key={zone}
                  title={formatTimeZone(zone)}
                  isSelected={zone === value}
                  onSelect={() => onChange(zone)}
                />
              ))}
              {matches.length === 0 && <ListRow title="No match" subtitle="Try the capital or a large city nearby." />}
            </RowGroup>
          );
        }}
      </QueryView>
    </>
  );
}

export function TimeZoneField({ value, onChange }: Props): ReactNode {
  const [isSearching, setIsSearching] = useState(false);

  function selectTimeZone(timeZone: string): void {
    setIsSearching(false);
    onChange(timeZone);
  }

  if (isSearching) return <TimeZoneSearch value={value} onChange={selectTimeZone} />;
  return (
    <RowGroup note="Schedules and report days follow this time zone.">
      <ListRow icon="globe" title="Time zone" subtitle={formatTimeZone(value)} onPress={() => setIsSearching(true)} />
    </RowGroup>
  );
}

import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Skeleton } from '@/components/states';
import { ThemeProvider } from '@/theme';

import { LoginList } from './LoginList';
import { CodeRow, OutboxList } from './OutboxList';
import { useSimulators } from './queries';
import { SimulatorList } from './SimulatorList';
import { SimulatorScreen } from './SimulatorScreen';

const SECTIONS = [
  { value: 'simulators', label: 'Simulators' },
  { value: 'logins', label: 'Logins' },
  { value: 'outbox', label: 'Outbox' },
] as const;

interface Props {
  selectedImei: string | null;
  onSelect: (imei: string | null) => void;
  onClose: () => void;
}

export function PanelContent({ selectedImei, onSelect, onClose }: Props): ReactNode {
  const { data: simulators, isError, isPending } = useSimulators();
  const [section, setSection] = useState<(typeof SECTIONS)[number]['value']>('simulators');
  const closeButton = <IconButton icon="close" label="Close the panel" onPress={onClose} />;
  const selected = simulators?.find(({ imei }) => imei === selectedImei);

  if (selected && !isError) {
    const backButton = <IconButton icon="list" label="All simulators" onPress={() => onSelect(null)} />;
    const action = (
      <>
        {backButton}
        {closeButton}
      </>
    );
    return (
      <ThemeProvider accent={selected.type}>
        <SimulatorScreen simulator={selected} simulators={simulators ?? []} action={action} />
      </ThemeProvider>
    );
  }
  return (
    <Screen isTab title="Dev panel" action={closeButton}>
      {isError && <Banner tone="danger" title="The dev server doesn't answer" message="Start it with npm run dev." />}
      <CodeRow />
      <SegmentedControl label="Section" options={SECTIONS} value={section} onChange={setSection} />
      {isPending && <Skeleton />}
      {section === 'simulators' && simulators && <SimulatorList simulators={simulators} onSelect={onSelect} />}
      {section === 'logins' && <LoginList onSignedIn={onClose} />}
      {section === 'outbox' && <OutboxList />}
    </Screen>
  );
}

import { isAxiosError } from 'axios';
import * as Clipboard from 'expo-clipboard';
import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { TextField } from '@/components/TextField';

/** A row whose tap copies its `title`. */
export function CopyRow({ title, subtitle, icon }: { title: string; subtitle: string; icon: IconName }): ReactNode {
  const [copiedText, setCopiedText] = useState<string>();
  const isCopied = copiedText === title;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      trailing={<Icon name={isCopied ? 'checkmark' : 'copy-outline'} color={isCopied ? 'success' : 'textMuted'} />}
      onPress={() => void Clipboard.setStringAsync(title).then(() => setCopiedText(title))}
    />
  );
}

/** Read-only values. A list shows one entry per line. */
export function StateGroup({ title, values }: { title: string; values: Record<string, string | string[]> }): ReactNode {
  return (
    <RowGroup title={title}>
      {Object.entries(values).map(([label, value]) =>
        Array.isArray(value) ? (
          <ListRow key={label} title={label} subtitle={value.join('\n') || 'None'} />
        ) : (
          <ListRow key={label} title={label} value={value} />
        ),
      )}
    </RowGroup>
  );
}

export function ErrorBanner({ error }: { error: Error }): ReactNode {
  const message = (isAxiosError<{ message?: string }>(error) && error.response?.data.message) || error.message;
  return <Banner tone="danger" title="The dev server refused this" message={message} />;
}

export function CallForm({ onCall }: { onCall: (number: string) => void }): ReactNode {
  const [number, setNumber] = useState('+4915123450001');
  return (
    <>
      <TextField label="Caller's number" value={number} onChangeText={setNumber} inputMode="tel" isMono />
      <Button label="Place the call" variant="secondary" icon="call" onPress={() => onCall(number.trim())} />
    </>
  );
}

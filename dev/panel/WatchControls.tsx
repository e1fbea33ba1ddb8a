import { useState, type ReactNode } from 'react';

import { Button, ButtonRow } from '@/components/Button';
import { SectionTitle } from '@/components/Card';
import { TextField } from '@/components/TextField';

import type { Simulator } from '../api/types';
import { AlarmButton } from './AlarmButton';
import { formatCall, formatClip, formatFlag, listRecent } from './format';
import { CallForm, StateGroup } from './parts';
import type { ControlProps } from './queries';

const VOICE_DURATION_S = 5;

type Props = ControlProps<Simulator<'watch'>> & { simulators: Simulator[] };

export function WatchControls({ simulator: { state }, simulators, onControl }: Props): ReactNode {
  const [text, setText] = useState('See you at the park?');
  const getFriendName = (wireId: string): string =>
    simulators.find((other) => other.type === 'watch' && other.state.wireId === wireId)?.name ?? wireId;
  return (
    <>
      <SectionTitle>The child</SectionTitle>
      <ButtonRow>
        <AlarmButton alarmType="sos" onControl={onControl} />
        <AlarmButton alarmType="lowBattery" onControl={onControl} />
      </ButtonRow>
      <ButtonRow>
        <Button
          label="Send voice"
          variant="secondary"
          icon="mic"
          onPress={() => onControl({ kind: 'sendVoice', durationS: VOICE_DURATION_S })}
        />
        <Button label="Shake" variant="secondary" icon="people" onPress={() => onControl({ kind: 'shake' })} />
      </ButtonRow>
      {state.friendWireIds.length > 0 && <TextField label="Text to a friend" value={text} onChangeText={setText} />}
      {state.friendWireIds.map((friendWireId) => (
        <Button
          key={friendWireId}
          label={`Text ${getFriendName(friendWireId)}`}
          variant="secondary"
          icon="chatbubble"
          isDisabled={!text}
          onPress={() => onControl({ kind: 'textFriend', friendWireId, text })}
        />
      ))}
      <SectionTitle>Call the watch</SectionTitle>
      <CallForm onCall={(number) => onControl({ kind: 'receiveCall', number })} />
      <StateGroup
        title="On the watch"
        values={{
          Calls: listRecent(state.calls, formatCall),
          Contacts: state.contacts.map(({ name, number }) => `${name} · ${number}`),
          'SOS numbers': state.sosNumbers,
          'Rejects unknown callers': formatFlag(state.rejectsUnknownCallers),
          'In class mode now': formatFlag(state.isClassModeActive),
          'Class slots': state.classSlots,
          'UTC offset': `${state.utcOffsetMin} min`,
          Friends: state.friendWireIds.map(getFriendName),
          Texts: listRecent(state.receivedTexts),
          'Voice clips': listRecent(state.receivedClipDurationsS, formatClip),
          Rings: String(state.ringCount),
        }}
      />
    </>
  );
}

import type { ReactNode } from 'react';

import { SectionTitle } from '@/components/Card';
import { SegmentedControl } from '@/components/SegmentedControl';

import type { Simulator } from '../api/types';
import { AlarmButton } from './AlarmButton';
import { formatClip, formatFlag, listRecent } from './format';
import { StateGroup } from './parts';
import type { ControlProps } from './queries';

const TONE_OPTIONS = [220, 440, 880].map((value) => ({ value, label: `${value} Hz` }));

export function CollarControls({ simulator: { state }, onControl }: ControlProps<Simulator<'pet'>>): ReactNode {
  return (
    <>
      <SectionTitle>Raise an alarm</SectionTitle>
      <AlarmButton alarmType="lowBattery" onControl={onControl} />
      <SectionTitle>Tone for Listen</SectionTitle>
      <SegmentedControl
        label="Tone for Listen"
        options={TONE_OPTIONS}
        value={state.toneFrequencyHz}
        onChange={(toneFrequencyHz) => onControl({ toneFrequencyHz })}
      />
      <StateGroup
        title="On the collar"
        values={{
          'Has Listen and Correct': formatFlag(state.hasExtensions),
          'Streaming now': formatFlag(state.isStreaming),
          Corrections: listRecent(state.correctionLevels, (level) => `Level ${level}`),
          'Voice clips': listRecent(state.receivedClipDurationsS, formatClip),
          Rings: String(state.ringCount),
        }}
      />
    </>
  );
}

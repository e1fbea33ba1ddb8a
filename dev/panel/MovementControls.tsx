import { useState, type ReactNode } from 'react';

import { Button, ButtonRow } from '@/components/Button';
import { SectionTitle } from '@/components/Card';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TextField } from '@/components/TextField';
import type { Coordinate } from '@/lib/geo';

import { useLandmarks, type ControlProps } from './queries';

const SPEEDS_KMH = { vehicle: [15, 50, 180], watch: [6, 20, 60], pet: [6, 20, 60] };

function formatCoordinate({ lat, lon }: Coordinate): string {
  return `${lat.toFixed(6)}, ${lon.toFixed(6)}`;
}

function parseCoordinate(text: string): Coordinate | null {
  const match = /^\s*(-?\d+(?:\.\d+)?)[\s,]+(-?\d+(?:\.\d+)?)\s*$/.exec(text);
  const [lat, lon] = [Number(match?.[1]), Number(match?.[2])];
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

export function MovementControls({ simulator, onControl }: ControlProps): ReactNode {
  const { data: landmarks = [] } = useLandmarks();
  const [destinationText, setDestinationText] = useState(formatCoordinate(simulator));
  const destination = parseCoordinate(destinationText);
  const startTravel = (kind: 'driveTo' | 'jumpTo'): void => {
    if (destination) onControl({ kind, ...destination });
  };
  return (
    <>
      <SectionTitle>Movement</SectionTitle>
      <ButtonRow>
        {simulator.isMoving ? (
          <Button label="Stop" icon="pause" onPress={() => onControl({ kind: 'stop' })} />
        ) : (
          <Button label="Move" icon="play" onPress={() => onControl({ kind: 'move' })} />
        )}
        <Button label="Report now" variant="secondary" icon="locate" onPress={() => onControl({ kind: 'report' })} />
      </ButtonRow>
      <SegmentedControl
        label="Top speed"
        options={SPEEDS_KMH[simulator.type].map((value) => ({ value, label: `${value} km/h` }))}
        value={simulator.cruiseSpeedKmh}
        onChange={(cruiseSpeedKmh) => onControl({ cruiseSpeedKmh })}
      />
      <SectionTitle>Destination</SectionTitle>
      <SegmentedControl
        label="Landmark"
        options={landmarks.map((landmark) => ({ value: formatCoordinate(landmark), label: landmark.name }))}
        value={destinationText}
        onChange={setDestinationText}
      />
      <TextField
        label="Latitude, longitude"
        value={destinationText}
        onChangeText={setDestinationText}
        error={destination ? undefined : 'Enter two numbers, such as 50.0072, 10'}
        keyboardType="numbers-and-punctuation"
        isMono
      />
      <ButtonRow>
        <Button label="Go there" variant="secondary" isDisabled={!destination} onPress={() => startTravel('driveTo')} />
        <Button
          label="Jump there"
          variant="secondary"
          isDisabled={!destination}
          onPress={() => startTravel('jumpTo')}
        />
      </ButtonRow>
    </>
  );
}

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardStyle } from '@/components/Card';
import type { MapViewProps } from '@/services/map/types';
import { useServices } from '@/services/ServicesProvider';

const HEIGHT = 200;

/** A map in a card that takes no touches. It fits its camera again when `initialCoordinates` change. */
export function MapCard(props: MapViewProps): ReactNode {
  const { MapView } = useServices();
  const cardStyle = useCardStyle();
  return (
    <View style={[cardStyle, { height: HEIGHT }]}>
      <MapView
        key={JSON.stringify(props.initialCoordinates)}
        isInteractive={false}
        style={StyleSheet.absoluteFill}
        {...props}
      />
    </View>
  );
}

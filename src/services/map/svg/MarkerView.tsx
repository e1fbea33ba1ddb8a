import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { fontFamilies, MIN_TOUCH_SIZE, radii, useTheme } from '@/theme';

import { convertWorldToScreen, type Viewport } from '../camera';
import { getMarkerStyle, MARKER_ICON_SIZE, MARKER_LABEL_SIZE } from '../markerStyle';
import { useMarkerPosition, type MotionStore } from '../motionStore';
import type { MapMarker } from '../types';

interface MarkerViewProps {
  marker: MapMarker;
  viewport: Viewport;
  motionStore: MotionStore;
}

export function MarkerView({ marker, viewport, motionStore }: MarkerViewProps): ReactNode {
  const style = getMarkerStyle(marker, useTheme().colors);
  const { x, y } = convertWorldToScreen(useMarkerPosition(motionStore, marker), viewport);
  const size = marker.kind === 'point' ? style.haloDiameter : MIN_TOUCH_SIZE;
  const rotate = `${style.iconRotationDeg ?? 0}deg`;

  return (
    <Pressable
      role={marker.onPress ? 'button' : 'img'}
      aria-label={marker.accessibilityLabel}
      testID={`map-marker-${marker.id}`}
      onPress={marker.onPress}
      style={({ pressed }) => [
        styles.circle,
        { width: size, height: size, left: x - size / 2, top: y - size / 2, zIndex: style.zIndex },
        pressed && styles.pressed,
        !marker.onPress && styles.inert,
      ]}
    >
      <View
        style={[
          styles.circle,
          styles.inert,
          { width: style.haloDiameter, height: style.haloDiameter, backgroundColor: style.haloColor },
        ]}
      />
      <View
        style={[
          styles.circle,
          styles.inert,
          {
            width: style.diameter,
            height: style.diameter,
            backgroundColor: style.fillColor,
            borderColor: style.borderColor,
            borderWidth: style.borderWidth,
            transform: [{ rotate }],
          },
        ]}
      >
        {style.icon && <Ionicons name={style.icon} size={MARKER_ICON_SIZE} color={style.contentColor} />}
        {style.label && (
          <Text allowFontScaling={false} style={[styles.label, { color: style.contentColor }]}>
            {style.label}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  circle: { position: 'absolute', alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  inert: { pointerEvents: 'none' },
  pressed: { opacity: 0.7 },
  label: { fontFamily: fontFamilies.bold, fontSize: MARKER_LABEL_SIZE },
});

import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { Coordinate } from './geo';

export function getDirectionsUrl({ lat, lon }: Coordinate, platform = Platform.OS): string {
  return platform === 'android' ? `geo:${lat},${lon}?q=${lat},${lon}` : `https://maps.apple.com/?daddr=${lat},${lon}`;
}

export function getSmsUrl(e164Number: string, text: string, platform = Platform.OS): string {
  return `sms:${e164Number}${platform === 'ios' ? '&' : '?'}body=${encodeURIComponent(text)}`;
}

/** Returns whether an app on the phone took `url`. */
export function openUrl(url: string): Promise<boolean> {
  return Linking.openURL(url).catch(() => false);
}

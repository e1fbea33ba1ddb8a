import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Alarm } from '@/api/types';
import type { Coordinate } from '@/lib/geo';

import type { MapView } from './map/types';

export type Unsubscribe = () => void;

/** `denied` can be requested again. `blocked` can be changed only in the phone's settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

export type PermissionName = 'camera' | 'location' | 'microphone' | 'notifications';

export interface TokenStorage {
  load(): Promise<string | null>;
  save(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface ScannerProps {
  /** Called with the text of each barcode or QR code in view, repeatedly. */
  onScan: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export interface PhoneLocation {
  getCoordinate(): Promise<Coordinate>;
  watchCoordinate(listener: (coordinate: Coordinate) => void): Unsubscribe;
  /** Reports the direction in which the top of the phone points, in degrees clockwise from north. */
  watchHeading(listener: (headingDeg: number) => void): Unsubscribe;
}

export interface PushGateway {
  /** Starts delivery for the session `token`. Null stops it. */
  register(token: string | null): void;
  onAlarm(listener: (alarm: Alarm) => void): Unsubscribe;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  href: string;
}

export interface Notifications {
  show(notification: LocalNotification): Promise<void>;
  dismissAll(): Promise<void>;
  /** Also reports the tap that launched the app. */
  onOpen(listener: (href: string) => void): Unsubscribe;
}

/** A file on the phone. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface Files {
  /** Returns the value that FormData takes for `file`. */
  toFormPart(file: LocalFile): Promise<Blob>;
  /** Downloads `url` into the media cache, unless it is there, and returns its local URI. */
  download(url: string, headers: Record<string, string>): Promise<string>;
  /** Deletes every download, recording and shared file. */
  clearCache(): Promise<void>;
}

export interface Recording extends LocalFile {
  durationMs: number;
}

export interface AudioRecorder {
  /** `onLevel` gets the input level (0 to 1) about ten times a second. */
  start(onLevel: (level: number) => void): Promise<void>;
  stop(): Promise<Recording>;
  cancel(): Promise<void>;
}

export interface PlaybackListener {
  onProgress(positionMs: number): void;
  /** Called once: at the end, on `stop`, on an error, or when another clip starts. */
  onEnd(error?: Error): void;
}

export interface AudioPlayer {
  /** Plays the local `uri`. Only one clip plays at a time. */
  play(uri: string, listener: PlaybackListener): { stop(): void };
}

export interface LiveAudioPlayer {
  /** Opens an output that plays mono samples (-1 to 1) as they are pushed. */
  open(sampleRateHz: number): { push(samples: Float32Array): void; close(): void };
}

export interface Sharing {
  shareTextFile(file: { name: string; mimeType: string; text: string }): Promise<void>;
  sharePngImage(file: { name: string; base64: string }): Promise<void>;
}

export interface PhotoPicker {
  /** Returns null if the user cancels. */
  pickPhoto(): Promise<LocalFile | null>;
}

/** `value` is `HH:mm` for a time and `yyyy-MM-dd` for a date. The picker is open while it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  minDate?: string;
  maxDate?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

/** Everything that depends on the platform. An entry point builds it and hands it to App. */
export interface Services {
  apiUrl: string;
  tokenStorage: TokenStorage;
  permissions: Record<PermissionName, Permission>;
  phoneLocation: PhoneLocation;
  pushGateway: PushGateway;
  notifications: Notifications;
  files: Files;
  audioRecorder: AudioRecorder;
  audioPlayer: AudioPlayer;
  liveAudioPlayer: LiveAudioPlayer;
  sharing: Sharing;
  photoPicker: PhotoPicker;
  crashReporter: CrashReporter;
  MapView: MapView;
  Scanner: ComponentType<ScannerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

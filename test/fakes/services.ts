import { act, fireEvent, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { View } from 'react-native';

import type { Alarm } from '@/api/types';
import type { Coordinate } from '@/lib/geo';
import { createExclusivePlayer } from '@/services/audio/exclusivePlayer';
import { createEmitter } from '@/services/emitter';
import type {
  DateTimePickerProps,
  LocalFile,
  LocalNotification,
  PermissionName,
  PermissionStatus,
  PlaybackListener,
  Recording,
  ScannerProps,
  Services,
} from '@/services/types';

import { fakeMapController, FakeMapView } from './FakeMapView';

export const FAKE_API_URL = 'http://127.0.0.1:8000';
export const FAKE_PHONE_COORDINATE: Coordinate = { lat: 50.001, lon: 10.001 };
const FAKE_PHOTO: LocalFile = { uri: 'file:///cache/photo.jpg', name: 'photo.jpg', mimeType: 'image/jpeg' };
export const FAKE_RECORDING: Recording = {
  uri: 'file:///cache/voice.m4a',
  name: 'voice.m4a',
  mimeType: 'audio/mp4',
  durationMs: 3000,
};

export type FakeServices = ReturnType<typeof createFakeServices>;

function createFakePermission() {
  return {
    getStatus: jest.fn(async (): Promise<PermissionStatus> => 'granted'),
    request: jest.fn(async (): Promise<PermissionStatus> => 'granted'),
  };
}

function createFakeTokenStorage() {
  let storedToken: string | null = null;
  return {
    load: jest.fn(async () => storedToken),
    save: jest.fn(async (token: string) => void (storedToken = token)),
    clear: jest.fn(async () => void (storedToken = null)),
  };
}

/** Returns Services made of `jest.fn`, together with the helpers that play the phone's part. */
export function createFakeServices() {
  const alarms = createEmitter<Alarm>();
  const openedHrefs = createEmitter<string>();
  const coordinates = createEmitter<Coordinate>();
  const headings = createEmitter<number>();
  const liveAudioOutput = { push: jest.fn<void, [Float32Array]>(), close: jest.fn<void, []>() };
  let playbackListener: PlaybackListener | undefined;
  let levelListener: ((level: number) => void) | undefined;
  const player = createExclusivePlayer((_uri, listener) => {
    playbackListener = listener;
    return () => (playbackListener = undefined);
  });
  Object.values(fakeMapController).forEach((method) => method.mockClear());

  const services = {
    apiUrl: FAKE_API_URL,
    tokenStorage: createFakeTokenStorage(),
    permissions: {
      camera: createFakePermission(),
      location: createFakePermission(),
      microphone: createFakePermission(),
      notifications: createFakePermission(),
    },
    phoneLocation: {
      getCoordinate: jest.fn(async () => FAKE_PHONE_COORDINATE),
      watchCoordinate: jest.fn(coordinates.subscribe),
      watchHeading: jest.fn(headings.subscribe),
    },
    pushGateway: { register: jest.fn<void, [string | null]>(), onAlarm: jest.fn(alarms.subscribe) },
    notifications: {
      show: jest.fn(async (_notification: LocalNotification) => {}),
      dismissAll: jest.fn(async () => {}),
      onOpen: jest.fn(openedHrefs.subscribe),
    },
    files: {
      toFormPart: jest.fn(async (file: LocalFile) => new Blob([file.uri], { type: file.mimeType })),
      download: jest.fn(
        async (url: string, _headers: Record<string, string>) => `file:///cache/${encodeURIComponent(url)}`,
      ),
      clearCache: jest.fn(async () => {}),
    },
    audioRecorder: {
      start: jest.fn(async (onLevel: (level: number) => void) => void (levelListener = onLevel)),
      stop: jest.fn(async () => FAKE_RECORDING),
      cancel: jest.fn(async () => {}),
    },
    audioPlayer: { play: jest.fn(player.play) },
    liveAudioPlayer: { open: jest.fn((_sampleRateHz: number) => liveAudioOutput) },
    sharing: {
      shareTextFile: jest.fn(async (_file: { name: string; mimeType: string; text: string }) => {}),
      sharePngImage: jest.fn(async (_file: { name: string; base64: string }) => {}),
    },
    photoPicker: { pickPhoto: jest.fn(async (): Promise<LocalFile | null> => FAKE_PHOTO) },
    crashReporter: { reportError: jest.fn<void, [unknown]>() },
    MapView: FakeMapView,
    Scanner: (props: ScannerProps) => createElement(View, { testID: 'scanner', ...props }),
    DateTimePicker: (props: DateTimePickerProps) => createElement(View, { testID: 'date-time-picker', ...props }),
  } satisfies Services;

  return {
    ...services,
    mapController: fakeMapController,
    liveAudioOutput,
    /** A request then results in `requestedStatus`. By default it grants only an `undetermined` permission. */
    setPermission(
      name: PermissionName,
      status: PermissionStatus,
      requestedStatus: PermissionStatus = status === 'undetermined' ? 'granted' : status,
    ): void {
      const permission = services.permissions[name];
      permission.getStatus.mockResolvedValue(status);
      permission.request.mockImplementation(async () => {
        permission.getStatus.mockResolvedValue(requestedStatus);
        return requestedStatus;
      });
    },
    emitAlarm: (alarm: Alarm) => act(() => alarms.emit(alarm)),
    openNotification: (href: string) => act(() => openedHrefs.emit(href)),
    emitCoordinate: (coordinate: Coordinate) => act(() => coordinates.emit(coordinate)),
    emitHeading: (headingDeg: number) => act(() => headings.emit(headingDeg)),
    emitInputLevel: (level: number) => act(() => levelListener?.(level)),
    emitPlaybackProgress: (positionMs: number) => act(() => playbackListener?.onProgress(positionMs)),
    endPlayback: (error?: Error) => act(() => playbackListener?.onEnd(error)),
    scanText: (text: string) => fireEvent(screen.getByTestId('scanner'), 'scan', text),
    /** Confirms the open picker with `HH:mm` or `yyyy-MM-dd`. */
    pickDateTime: (value: string) => fireEvent(screen.getByTestId('date-time-picker'), 'confirm', value),
    cancelDateTimePicker: () => fireEvent(screen.getByTestId('date-time-picker'), 'cancel'),
  };
}

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Gesture, State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { YamapInstance } from 'react-native-yamap-plus';

import { offsetCoordinate } from '@/lib/geo';
import { ThemeProvider } from '@/theme';

import type { MapController, MapMarker, MapViewProps, MarkerAppearance } from '../types';
import { createYandexMapView } from './createYandexMapView';

const mockNativeMap = { setCenter: jest.fn(), getCameraPosition: jest.fn(), getVisibleRegion: jest.fn() };

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('react-native-yamap-plus', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const createMock = (testID: string) => (props: object) => createElement('View', { ...props, testID });
  return {
    YamapInstance: { init: jest.fn() },
    Yamap({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => mockNativeMap, []);
      return createElement('View', { ...props, testID: 'yamap' });
    },
    Marker: createMock('marker'),
    Polyline: createMock('polyline'),
    Polygon: createMock('polygon'),
    Circle: createMock('circle'),
  };
});

const HOME = { lat: 50, lon: 10 };
const NORTH = { lat: 50.01, lon: 10 };
const CAR: MapMarker = {
  id: 'car',
  kind: 'device',
  deviceType: 'vehicle',
  coordinate: HOME,
  accessibilityLabel: 'Car',
};
const HANDLE = { id: 'a', coordinate: HOME, label: '1', accessibilityLabel: 'Point 1', onDrag: jest.fn() };
const crashReporter = { reportError: jest.fn() };

function matchCoordinate({ lat, lon }: typeof HOME) {
  return { lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) };
}

async function renderMap(
  props: Partial<MapViewProps> = {},
  { apiKey = 'key', scheme = 'dark' as 'dark' | 'light' } = {},
) {
  const MapView = createYandexMapView(apiKey, crashReporter);
  const ref = createRef<MapController>();
  const createTree = (overrides?: Partial<MapViewProps>) => (
    <ThemeProvider scheme={scheme}>
      <MapView ref={ref} accessibilityLabel="Map" initialCoordinates={[HOME]} {...props} {...overrides} />
    </ThemeProvider>
  );
  render(createTree());
  await act(async () => {});
  act(() => screen.getByTestId('map').props.onLayout({ nativeEvent: { layout: { width: 400, height: 800 } } }));
  return { ref, updateProps: (overrides: Partial<MapViewProps>) => screen.rerender(createTree(overrides)) };
}

function moveNativeCamera(point: typeof HOME, zoom: number, reason: string) {
  fireEvent(screen.getByTestId('yamap'), 'cameraPositionChange', { nativeEvent: { point, zoom, reason } });
}

function finishAnimations() {
  act(() => jest.advanceTimersByTime(1000));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.mocked(YamapInstance.init).mockResolvedValue();
});

describe('start-up', () => {
  test('mounts no native map before MapKit has started', async () => {
    jest.mocked(YamapInstance.init).mockReturnValue(new Promise(() => {}));
    await renderMap();

    expect(screen.queryByTestId('yamap')).toBeNull();
  });

  test('draws the markers on a grid without a key', async () => {
    await renderMap({ markers: [CAR] }, { apiKey: '' });

    expect(screen.getByTestId('map-grid')).toBeTruthy();
    expect(screen.getByTestId('map-marker-car')).toHaveStyle({ left: 178, top: 378 });
  });

  test('falls back to the grid when MapKit fails to start', async () => {
    jest.mocked(YamapInstance.init).mockRejectedValue(new Error('MapKit failed'));
    await renderMap();

    expect(screen.getByTestId('map-grid')).toBeTruthy();
  });
});

describe('camera', () => {
  test('centerOn keeps the zoom that the user chose', async () => {
    const { ref } = await renderMap();
    moveNativeCamera(HOME, 13, 'GESTURES');

    act(() => ref.current?.centerOn(NORTH));

    expect(mockNativeMap.setCenter).toHaveBeenLastCalledWith(matchCoordinate(NORTH), 13, 0, 0, 0.32);
  });

  test.each([
    ['GESTURES', 1],
    ['APPLICATION', 0],
  ])('a move with reason %s calls onUserMove %d times', async (reason, callCount) => {
    const onUserMove = jest.fn();
    await renderMap({ onUserMove });

    moveNativeCamera(NORTH, 16, reason);

    expect(onUserMove).toHaveBeenCalledTimes(callCount);
  });

  test('refits when a sheet changes the padding', async () => {
    const { updateProps } = await renderMap();

    updateProps({ padding: { bottom: 400 } });

    expect(mockNativeMap.setCenter.mock.lastCall[0].lat).toBeCloseTo(49.9972, 4);
  });

  test('a change of padding leaves the camera where the user put it', async () => {
    const { updateProps } = await renderMap();
    moveNativeCamera(NORTH, 16, 'GESTURES');
    mockNativeMap.setCenter.mockClear();

    updateProps({ padding: { bottom: 400 } });

    expect(mockNativeMap.setCenter).not.toHaveBeenCalled();
  });

  test('corrects the zoom when MapKit draws at twice the expected scale', async () => {
    await renderMap();
    const lonSpan = (400 / (256 * 2 ** 17)) * 360;
    mockNativeMap.getCameraPosition.mockImplementationOnce((callback) => callback({ zoom: 16 }));
    mockNativeMap.getVisibleRegion.mockImplementationOnce((callback) =>
      callback({ topLeft: { lon: 10 }, topRight: { lon: 10 + lonSpan } }),
    );

    fireEvent(screen.getByTestId('yamap'), 'mapLoaded');

    expect(mockNativeMap.setCenter.mock.lastCall[1]).toBeCloseTo(15);
  });

  test('reports the coordinate of a tap', async () => {
    const onPress = jest.fn();
    await renderMap({ onPress });

    fireEvent(screen.getByTestId('yamap'), 'mapPress', { nativeEvent: { ...NORTH, target: 7 } });

    expect(onPress).toHaveBeenCalledWith(NORTH);
  });
});

describe('markers', () => {
  test.each(['dark', 'light'] as const)('every appearance has a PNG in the %s scheme', async (scheme) => {
    const appearances: MarkerAppearance[] = [
      ...(['point', 'user', 'alarm', 'home', 'school'] as const).map((kind) => ({ kind })),
      ...[1, 50, 51, 400].map((value) => ({ kind: 'number' as const, value })),
      ...[undefined, 0, 78, 359, 360].map((headingDeg) => ({ ...CAR, headingDeg })),
      { kind: 'device', deviceType: 'watch', isStale: true },
      { kind: 'device', deviceType: 'pet' },
    ];
    const markers = appearances.map((appearance, index) => ({ ...CAR, ...appearance, id: String(index) }));
    await renderMap({ markers }, { scheme });

    const uriPrefixes = screen.getAllByTestId('marker').map((marker) => marker.props.source.uri?.slice(0, 14));
    expect(new Set(uriPrefixes)).toEqual(new Set(['data:image/png']));
  });

  test('moveMarker moves linearly', async () => {
    const { ref } = await renderMap({ markers: [CAR] });

    act(() => ref.current?.moveMarker('car', NORTH, 2000));
    act(() => jest.advanceTimersByTime(1000));

    expect(screen.getByTestId('marker').props.point.lat).toBeCloseTo(50.005, 3);
  });

  test('a moved marker stays when the screen renders again', async () => {
    const { ref, updateProps } = await renderMap({ markers: [CAR] });
    act(() => ref.current?.moveMarker('car', NORTH, 0));

    updateProps({ markers: [{ ...CAR, coordinate: { ...HOME } }] });
    finishAnimations();

    expect(screen.getByTestId('marker').props.point).toEqual(matchCoordinate(NORTH));
  });

  test('a new coordinate overrides a move', async () => {
    const { ref, updateProps } = await renderMap({ markers: [CAR] });
    act(() => ref.current?.moveMarker('car', NORTH, 0));

    updateProps({ markers: [{ ...CAR, coordinate: { lat: 49, lon: 9 } }] });
    finishAnimations();

    expect(screen.getByTestId('marker').props.point).toEqual(matchCoordinate({ lat: 49, lon: 9 }));
  });

  test('a screen reader can activate a marker', async () => {
    const onPress = jest.fn();
    await renderMap({ markers: [{ ...CAR, onPress }] });

    screen.getByRole('button', { name: 'Car' }).props.onAccessibilityAction();

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('shapes and handles', () => {
  test('progress draws the played points up to the head over the dimmed route', async () => {
    const coordinates = Array.from({ length: 300 }, (_, index) => offsetCoordinate(HOME, index, 0));
    const { ref } = await renderMap({ polylines: [{ id: 'route', coordinates, color: '#6B96FF' }] });

    act(() => ref.current?.setPolylineProgress('route', 250, NORTH));

    expect(screen.getAllByTestId('polyline').map(({ props }) => [props.strokeColor, props.points])).toEqual([
      ['#6B96FF59', coordinates],
      ['#6B96FF', coordinates.slice(0, 201)],
      ['#6B96FF', [...coordinates.slice(200, 250), NORTH]],
    ]);
  });

  test('a polygon of two points is drawn as a line', async () => {
    await renderMap({ polygons: [{ id: 'draft', coordinates: [HOME, NORTH], color: '#6B96FF' }] });

    expect(screen.getByTestId('polyline').props.points).toEqual([HOME, NORTH]);
  });

  test('a handle follows the native camera', async () => {
    await renderMap({ dragHandles: [{ ...HANDLE, coordinate: NORTH }] });

    moveNativeCamera(NORTH, 16, 'APPLICATION');

    expect(screen.getByRole('button', { name: 'Point 1' })).toHaveStyle({ left: 178, top: 378 });
  });

  test('dragging a handle 100 pixels east reports the coordinate there', async () => {
    await renderMap({ dragHandles: [HANDLE] });
    const getHandlers = () => (getByGestureTestId('drag-a') as ReturnType<typeof Gesture.Pan>).handlers;

    act(() => getHandlers().onBegin?.({ state: State.BEGAN, absoluteX: 210, absoluteY: 500 } as never));
    act(() => getHandlers().onUpdate?.({ state: State.ACTIVE, absoluteX: 310, absoluteY: 500 } as never));

    expect(HANDLE.onDrag).toHaveBeenLastCalledWith(matchCoordinate({ lat: 50, lon: 10.002146 }));
  });
});

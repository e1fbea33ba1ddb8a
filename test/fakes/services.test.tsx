import { fireEvent, render, screen } from '@testing-library/react-native';

import { FakeMapView } from './FakeMapView';
import { createFakeServices } from './services';

const HOME = { lat: 51, lon: 11 };

test('a request grants an undetermined permission', async () => {
  const { permissions, setPermission } = createFakeServices();
  setPermission('camera', 'undetermined');

  await permissions.camera.request();

  expect(await permissions.camera.getStatus()).toBe('granted');
});

test('a press on the fake map reports the given coordinate', () => {
  const onPress = jest.fn();
  render(<FakeMapView accessibilityLabel="Map" initialCoordinates={[]} onPress={onPress} />);

  fireEvent.press(screen.getByTestId('map'), HOME);

  expect(onPress).toHaveBeenCalledWith(HOME);
});

test('a fake handle can be dragged', () => {
  const handle = { id: 'a', coordinate: HOME, label: '1', accessibilityLabel: 'Point 1', onDrag: jest.fn() };
  render(<FakeMapView accessibilityLabel="Map" initialCoordinates={[]} dragHandles={[handle]} />);

  fireEvent(screen.getByRole('button', { name: 'Point 1' }), 'drag', HOME);

  expect(handle.onDrag).toHaveBeenCalledWith(HOME);
});

import { fireEvent, render, screen } from '@testing-library/react-native';

import { CameraScanner } from './CameraScanner';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

test('reports the text of a scanned label', () => {
  const onScan = jest.fn();
  render(<CameraScanner onScan={onScan} />);

  fireEvent(screen.root, 'barcodeScanned', { type: 'code128', data: 'IMEI:353413532150362' });

  expect(onScan).toHaveBeenCalledWith('IMEI:353413532150362');
});

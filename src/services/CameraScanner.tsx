import { CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactNode } from 'react';

import type { ScannerProps } from './types';

/** The symbologies of IMEI labels. A retail EAN code on the same box is ignored. */
const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['code128', 'code39', 'datamatrix', 'qr'] };

export function CameraScanner({ onScan, style }: ScannerProps): ReactNode {
  return (
    <CameraView
      style={style}
      facing="back"
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

import type {ComponentType} from 'react';

export interface QrScannerProps {
  /** The camera runs only while this is true. */
  isActive: boolean;
  /** Called for every code in every frame. `text` is empty for binary content. */
  onScan: (text: string) => void;
  onError: () => void;
}

export interface ScannerServices {
  /** A camera preview that fills its parent. Requires the camera permission. */
  QrScanner: ComponentType<QrScannerProps>;
  /** Never shows a prompt. */
  hasCameraPermission(): boolean;
}

import {isScannedCode, useObjectOutput} from 'react-native-vision-camera';
import type {CameraOutput, ScannedObjectType} from 'react-native-vision-camera';
import type {QrScannerProps} from '../../components/share/scannerServices';

/** A new array on each render would recreate the native output. */
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** Detects codes with AVFoundation. */
export function useQrOutput({onScan}: QrScannerProps): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects =>
      objects.filter(isScannedCode).forEach(({value}) => onScan(value ?? '')),
  });
}

import type {CameraOutput} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';
import type {TargetBarcodeFormat} from 'react-native-vision-camera-barcode-scanner';
import type {QrScannerProps} from '../../components/share/scannerServices';

/** A new array on each render would recreate the native output. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Detects codes with ML Kit, which only the Android build links. */
export function useQrOutput({onScan, onError}: QrScannerProps): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes =>
      barcodes.forEach(({rawValue}) => onScan(rawValue ?? '')),
    onError,
  });
}

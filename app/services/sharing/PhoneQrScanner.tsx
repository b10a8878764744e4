import {Camera} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';
import type {TargetBarcodeFormat} from 'react-native-vision-camera-barcode-scanner';
import type {QrScannerProps} from '../../components/share/scannerServices';
import {layout} from '../../styles/layout';

/** A new array on each render would recreate the native output. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** The library's own CodeScanner view throws while the device list is loading. */
export function PhoneQrScanner({isActive, onScan, onError}: QrScannerProps) {
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    // rawValue is undefined for a code that does not hold UTF-8 text.
    onBarcodeScanned: barcodes =>
      barcodes.forEach(({rawValue}) => onScan(rawValue ?? '')),
    onError,
  });
  return (
    <Camera
      device="back"
      isActive={isActive}
      outputs={[output]}
      enableNativeTapToFocusGesture
      onError={onError}
      style={layout.fill}
    />
  );
}

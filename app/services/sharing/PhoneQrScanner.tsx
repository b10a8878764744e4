import {Camera} from 'react-native-vision-camera';
import type {QrScannerProps} from '../../components/share/scannerServices';
import {layout} from '../../styles/layout';
import {useQrOutput} from './useQrOutput';

export function PhoneQrScanner(props: QrScannerProps) {
  const qrOutput = useQrOutput(props);
  return (
    <Camera
      device="back"
      isActive={props.isActive}
      outputs={[qrOutput]}
      enableNativeTapToFocusGesture
      onError={props.onError}
      style={layout.fill}
    />
  );
}

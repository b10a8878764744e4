import {render, renderHook} from '@testing-library/react-native';
import {Camera, useObjectOutput} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';
import {PhoneQrScanner} from '../../../app/services/sharing/PhoneQrScanner';
import {useQrOutput as useIosOutput} from '../../../app/services/sharing/useQrOutput.ios';
// Without the extension, Jest resolves this path to the iOS file.
import {useQrOutput as useAndroidOutput} from '../../../app/services/sharing/useQrOutput.ts';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  isScannedCode: object => 'value' in object,
  useObjectOutput: jest.fn(() => 'object output'),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const PROPS = {isActive: false, onScan: jest.fn(), onError: jest.fn()};

beforeEach(() => jest.clearAllMocks());

test('attaches the QR output to the back camera', () => {
  render(<PhoneQrScanner {...PROPS} />);
  expect(Camera.mock.lastCall[0]).toMatchObject({
    device: 'back',
    isActive: false,
    outputs: ['object output'],
    onError: PROPS.onError,
  });
});

describe.each([
  {
    platform: 'Android',
    useQrOutput: useAndroidOutput,
    libraryHook: useBarcodeScannerOutput,
    typesKey: 'barcodeFormats',
    callbackKey: 'onBarcodeScanned',
    codes: [{rawValue: 'first'}, {rawValue: undefined}],
  },
  {
    platform: 'iOS',
    useQrOutput: useIosOutput,
    libraryHook: useObjectOutput,
    typesKey: 'types',
    callbackKey: 'onObjectsScanned',
    codes: [{value: 'first'}, {value: undefined}],
  },
])(
  'on $platform',
  ({useQrOutput, libraryHook, typesKey, callbackKey, codes}) => {
    test('reports every code in a frame, and a binary one as empty text', () => {
      renderHook(useQrOutput, {initialProps: PROPS});
      const [options] = libraryHook.mock.lastCall;
      options[callbackKey](codes);
      expect(PROPS.onScan.mock.calls).toEqual([['first'], ['']]);
    });

    test('passes the same array of code types on every render', () => {
      renderHook(useQrOutput, {initialProps: PROPS}).rerender(PROPS);
      const [[firstOptions], [secondOptions]] = libraryHook.mock.calls;
      expect(firstOptions[typesKey]).toHaveLength(1);
      expect(secondOptions[typesKey]).toBe(firstOptions[typesKey]);
    });
  },
);

import {createDeviceReader} from '../../../src/reading/device';
import type {TableReader} from '../../../src/reading/tableReader';
import {decodeImage} from './decodeImage';
import {loadModels} from './loadModels';

export function createPhoneDeviceReader(): TableReader {
  return createDeviceReader({loadModels, decodeImage});
}

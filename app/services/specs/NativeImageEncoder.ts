import {TurboModuleRegistry} from 'react-native';
import type {TurboModule} from 'react-native';

export type EncodedImage = {uri: string; width: number; height: number};

export interface Spec extends TurboModule {
  /**
   * Writes a temporary JPEG: upright, on white, without the source's metadata,
   * and never enlarged. `uri` is a file URI; `quality` is from 1 to 100.
   */
  encodeJpeg(
    uri: string,
    maxSidePx: number,
    quality: number,
  ): Promise<EncodedImage>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeImageEncoder');

import {TurboModuleRegistry} from 'react-native';
import type {TurboModule} from 'react-native';

export type RenderedPage = {uri: string; width: number; height: number};

/** Both methods reject an encrypted PDF with the code E_PDF_PASSWORD. */
export interface Spec extends TurboModule {
  getPageCount(uri: string): Promise<number>;
  renderPage(
    uri: string,
    pageIndex: number,
    maxSidePx: number,
    quality: number,
  ): Promise<RenderedPage>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativePdfRenderer');

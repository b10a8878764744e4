import type {Viewport} from '../../../src/map/types';
export function AreaDownloadSheet(_props: {
  isVisible: boolean;
  viewport: Viewport;
  onClose: () => void;
}) {
  return null;
}

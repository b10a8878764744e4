import type {Viewport} from '../../../src/map/types';
export function OfflineBadge(_props: {viewport: Viewport | null}) {
  return null;
}

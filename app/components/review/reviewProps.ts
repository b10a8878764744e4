import type {Draft} from '../../../src/capture/draft';
import type {Derivation} from '../../../src/coordinates';

export interface ReviewProps {
  draft: Draft;
  derivation: Derivation;
}

export interface ReviewSheetProps extends ReviewProps {
  isVisible: boolean;
  onClose: () => void;
}

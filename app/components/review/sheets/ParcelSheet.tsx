import {useTranslation} from 'react-i18next';
import {Sheet} from '../../../common/Sheet';
import {ParcelOptions} from '../ParcelOptions';
import type {ReviewSheetProps} from '../reviewProps';

export function ParcelSheet({isVisible, onClose, ...review}: ReviewSheetProps) {
  const {t} = useTranslation();
  return (
    <Sheet
      isVisible={isVisible}
      title={t('review.parcel.choose')}
      onClose={onClose}>
      <ParcelOptions {...review} onChosen={onClose} />
    </Sheet>
  );
}

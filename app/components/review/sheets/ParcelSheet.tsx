import {useTranslation} from 'react-i18next';
import {changeChoices} from '../../../../src/capture/draftEdits';
import {ListRow} from '../../../common/ListRow';
import {Sheet} from '../../../common/Sheet';
import {formatParcelName} from '../choiceNames';
import type {ReviewSheetProps} from '../reviewProps';
import {useEditDraft} from '../useEditDraft';

export function ParcelSheet({
  draft,
  derivation,
  isVisible,
  onClose,
}: ReviewSheetProps) {
  const {t} = useTranslation();
  const editDraft = useEditDraft(draft.id);

  function chooseParcel(parcelIndex: number) {
    editDraft(changeChoices({parcelIndex}));
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('review.parcel.choose')}
      onClose={onClose}>
      {derivation.parcels.map((parcel, index) => (
        <ListRow
          key={index}
          icon={
            index === draft.choices.parcelIndex
              ? 'radio-button-on'
              : 'radio-button-off'
          }
          title={formatParcelName(t, parcel, index)}
          detail={t('common.pointCount.polygon', {count: parcel.cornerCount})}
          onPress={() => chooseParcel(index)}
        />
      ))}
    </Sheet>
  );
}

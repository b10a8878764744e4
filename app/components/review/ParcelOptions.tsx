import {useTranslation} from 'react-i18next';
import {changeChoices} from '../../../src/capture/draftEdits';
import {ListRow} from '../../common/ListRow';
import {Tag} from '../../common/Tag';
import {formatParcelName} from './choiceNames';
import type {ReviewProps} from './reviewProps';
import {useEditDraft} from './useEditDraft';

export function ParcelOptions({
  draft,
  derivation,
  onChosen,
}: ReviewProps & {onChosen?: () => void}) {
  const {t} = useTranslation();
  const editDraft = useEditDraft(draft.id);

  function chooseParcel(parcelIndex: number) {
    editDraft(changeChoices({parcelIndex}));
    onChosen?.();
  }

  return derivation.parcels.map((parcel, index) => (
    <ListRow
      key={index}
      icon={
        index === draft.choices.parcelIndex
          ? 'radio-button-on'
          : 'radio-button-off'
      }
      title={formatParcelName(t, parcel, index)}
      detail={t('common.pointCount.polygon', {count: parcel.cornerCount})}
      accessory={
        draft.savedParcelIndexes.includes(index) && (
          <Tag tone="success" label={t('common.saved')} />
        )
      }
      onPress={() => chooseParcel(index)}
    />
  ));
}

import {useTranslation} from 'react-i18next';
import {changeChoices} from '../../../src/capture/draftEdits';
import {ListRow} from '../../common/ListRow';
import {Tag} from '../../common/Tag';
import {formatParcelName} from './choiceNames';
import type {ReviewProps} from './reviewProps';
import {useEditDraft} from './useEditDraft';

function getRadioIcon(isChosen: boolean | undefined) {
  return isChosen ? 'radio-button-on' : 'radio-button-off';
}

export function ParcelOptions({
  draft: {id, table, choices, savedParcelIndexes},
  derivation,
  onChosen,
}: ReviewProps & {onChosen?: () => void}) {
  const {t} = useTranslation();
  const editDraft = useEditDraft(id);

  /** Without `parcelIndex`, all rows form one boundary. */
  function chooseParcel(parcelIndex?: number) {
    editDraft(
      changeChoices({parcelIndex, isOneBoundary: parcelIndex === undefined}),
    );
    onChosen?.();
  }

  return (
    <>
      {derivation.parcels.map((parcel, index) => (
        <ListRow
          key={index}
          icon={getRadioIcon(index === choices.parcelIndex)}
          title={formatParcelName(t, parcel, index)}
          detail={t('common.pointCount.polygon', {count: parcel.cornerCount})}
          accessory={
            savedParcelIndexes.includes(index) && (
              <Tag tone="success" label={t('common.saved')} />
            )
          }
          onPress={() => chooseParcel(index)}
        />
      ))}
      <ListRow
        icon={getRadioIcon(choices.isOneBoundary)}
        title={t('review.parcel.oneBoundary')}
        detail={t('common.pointCount.polygon', {count: table.rows.length})}
        accessory={false}
        onPress={() => chooseParcel()}
      />
    </>
  );
}

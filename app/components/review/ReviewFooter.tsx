import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {changeChoices} from '../../../src/capture/draftEdits';
import {MAX_POINT_COUNT} from '../../../src/claims/point';
import {Card} from '../../common/Card';
import {ListRow} from '../../common/ListRow';
import {layout} from '../../styles/layout';
import {SourcePhotos} from '../photo/SourcePhotos';
import type {ReviewProps} from './reviewProps';
import {useEditDraft} from './useEditDraft';

interface Props extends ReviewProps {
  onAddRow: () => void;
  onPaste: () => void;
}

export function ReviewFooter({draft, derivation, onAddRow, onPaste}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const editDraft = useEditDraft(draft.id);
  const rowCount = draft.table.rows.length;
  const isAwaitingRows =
    rowCount === 0 && draft.pages.some(page => page.readStatus === 'reading');

  const photos = draft.pages.length > 0 && (
    <SourcePhotos photos={draft.pages} />
  );
  if (isAwaitingRows) {
    return null;
  }
  if (derivation.question === 'parcel') {
    return photos;
  }
  return (
    <View style={layout.stack}>
      <Card>
        <ListRow
          icon="add-circle-outline"
          title={t(rowCount === 0 ? 'capture.type' : 'review.addPoint')}
          isDisabled={rowCount >= MAX_POINT_COUNT}
          onPress={onAddRow}
        />
        <ListRow
          icon="documents-outline"
          title={t('review.addPage')}
          onPress={() =>
            navigation.navigate('AddPage', {draftId: draft.id, isRetake: false})
          }
        />
        <ListRow
          icon="clipboard-outline"
          title={t('capture.paste.title')}
          onPress={onPaste}
        />
        {rowCount > 0 && (
          <ListRow
            icon="swap-horizontal"
            title={t('review.swap')}
            onPress={() =>
              editDraft(
                changeChoices({
                  isManuallySwapped: !draft.choices.isManuallySwapped,
                }),
              )
            }
          />
        )}
      </Card>
      {photos}
    </View>
  );
}

import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Draft} from '../../../src/capture/draft';
import {addPastedText} from '../../../src/capture/draftEdits';
import {deriveCorners} from '../../../src/coordinates';
import {Banner} from '../../common/Banner';
import {Button} from '../../common/Button';
import {Screen} from '../../common/Screen';
import {useBackHandler} from '../../common/useBackHandler';
import {colors, spacing} from '../../styles/theme';
import {PasteSheet} from '../capture/PasteSheet';
import {ReviewHeader} from './header/ReviewHeader';
import {CornerList} from './rows/CornerList';
import {useRowActions} from './rows/useRowActions';
import {ParcelSheet} from './sheets/ParcelSheet';
import {SaveSheet} from './sheets/SaveSheet';
import {ZoneSheet} from './sheets/ZoneSheet';
import {ReviewFooter} from './ReviewFooter';
import {useEditDraft} from './useEditDraft';

type SheetName = 'zone' | 'parcel' | 'paste' | 'save';

interface Props {
  draft: Draft;
  onSaved: (claimId: string) => void;
}

export function DraftReview({draft, onSaved}: Props) {
  const {t} = useTranslation();
  const editDraft = useEditDraft(draft.id);
  const derivation = useMemo(
    () => deriveCorners(draft.table, draft.choices, draft.kind),
    [draft.table, draft.choices, draft.kind],
  );
  const rowActions = useRowActions(draft, derivation.rows);
  const {selectedRowId, selectRow, lastDeletion} = rowActions;
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const closeSheet = () => setSheet(null);
  const sheetProps = {draft, derivation, onClose: closeSheet};
  const needsZone = derivation.question === 'zone';

  useBackHandler(selectedRowId !== null, () => selectRow(null));

  /** Closing the row editor commits its pending text before the sheet uses the table. */
  function openSheet(name: SheetName) {
    selectRow(null);
    setSheet(name);
  }

  return (
    <Screen title={t('review.title')}>
      <CornerList
        draft={draft}
        derivation={derivation}
        rowActions={rowActions}
        header={
          <ReviewHeader
            draft={draft}
            derivation={derivation}
            selectedRowId={selectedRowId}
            onShowRow={rowActions.jumpToRow}
            onAsk={openSheet}
          />
        }
        footer={
          <ReviewFooter
            draft={draft}
            derivation={derivation}
            onAddRow={rowActions.addRow}
            onPaste={() => openSheet('paste')}
          />
        }
      />
      <View style={styles.bottomBar}>
        {lastDeletion && (
          <Banner
            tone="neutral"
            message={t('review.row.deleted', {
              label: lastDeletion.row.label || lastDeletion.index + 1,
            })}
            actions={[
              {label: t('common.undo'), onPress: rowActions.undoDeletion},
            ]}
          />
        )}
        <Button
          label={t(needsZone ? 'review.zone.choose' : 'common.save')}
          isDisabled={derivation.rows.length === 0}
          onPress={() => openSheet(needsZone ? 'zone' : 'save')}
        />
      </View>
      <ZoneSheet {...sheetProps} isVisible={sheet === 'zone'} />
      <ParcelSheet {...sheetProps} isVisible={sheet === 'parcel'} />
      <SaveSheet
        {...sheetProps}
        isVisible={sheet === 'save'}
        onSaved={onSaved}
      />
      <PasteSheet
        isVisible={sheet === 'paste'}
        onSubmit={text => editDraft(addPastedText(text))}
        onClose={closeSheet}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  bottomBar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.surface,
  },
});

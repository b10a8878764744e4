import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ListRenderItemInfo} from 'react-native';
import type {CornerRow} from '../../../../src/coordinates';
import {groupBy} from '../../../../src/util/collections';
import {Button} from '../../../common/Button';
import {KeyboardAwareList} from '../../../common/KeyboardAwareList';
import {spacing} from '../../../styles/theme';
import type {ReviewProps} from '../reviewProps';
import {CornerCard} from './CornerCard';
import {CornerDetails} from './CornerDetails';
import {getRowKey} from './getRowKey';
import {RowEditor} from './RowEditor';
import type {RowActions} from './useRowActions';
import {useScrollToRow} from './useScrollToRow';

/** Keeps the symbol keys and the row's buttons, beneath the fields, above the keyboard. */
const KEYBOARD_GAP_PT = 140;
/** Holds the rows still when typing adds or removes a banner above them. */
const SCROLL_ANCHOR = {minIndexForVisible: 0};

interface Props extends ReviewProps {
  rowActions: RowActions;
  header: ReactElement;
  footer: ReactElement;
}

export function CornerList({
  draft,
  derivation,
  rowActions,
  header,
  footer,
}: Props) {
  const {t} = useTranslation();
  const {corners, warnings, interpretation} = derivation;
  const {selectedRowId, selectRow, showRow, scrollRequest, skippedRowCount} =
    rowActions;
  const rows = derivation.rows.slice(skippedRowCount);
  const warningsByRowId = useMemo(
    () => groupBy(warnings, warning => warning.rowId),
    [warnings],
  );
  const scrollProps = useScrollToRow(rows, scrollRequest);

  function renderRow({item: row, index}: ListRenderItemInfo<CornerRow>) {
    const isSelected = row.id === selectedRowId;
    const rowProps = {
      draftId: draft.id,
      row,
      index: skippedRowCount + index,
      warnings: warningsByRowId.get(row.id) ?? [],
      onToggle: () => (isSelected ? selectRow(null) : showRow(row.id)),
    };
    return (
      <CornerCard
        photo={draft.pages.find(page => page.id === row.photoId)}
        region={row.region}
        hasWarning={rowProps.warnings.length > 0}
        isSelected={isSelected}>
        {isSelected ? (
          <RowEditor
            {...rowProps}
            interpretation={interpretation}
            previousRowId={rows[index - 1]?.id}
            nextRowId={rows[index + 1]?.id}
            rowActions={rowActions}
          />
        ) : (
          <CornerDetails {...rowProps} corner={corners[rowProps.index]} />
        )}
      </CornerCard>
    );
  }

  return (
    <KeyboardAwareList
      // Discards the measured offsets, which are wrong once the first row changes.
      key={skippedRowCount}
      {...scrollProps}
      testID="corner-list"
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      initialNumToRender={6}
      keyboardGap={KEYBOARD_GAP_PT}
      maintainVisibleContentPosition={
        selectedRowId === null ? undefined : SCROLL_ANCHOR
      }
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {header}
          {skippedRowCount > 0 && (
            <Button
              variant="text"
              icon="chevron-up"
              label={t('review.showSkippedRows', {rowCount: skippedRowCount})}
              onPress={rowActions.showAllRows}
              style={styles.spaced}
            />
          )}
        </>
      }
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.spaced}
    />
  );
}

// Rows have margins, because a virtualized list does not measure `gap`.
const styles = StyleSheet.create({
  content: {padding: spacing.md},
  spaced: {marginTop: spacing.sm},
});

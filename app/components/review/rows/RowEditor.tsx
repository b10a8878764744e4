import {useLayoutEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDebouncedCallback} from 'use-debounce';
import {changeRow, reorderRows} from '../../../../src/capture/draftEdits';
import {convertRow, isBlankRow} from '../../../../src/coordinates';
import type {CornerRow, Interpretation} from '../../../../src/coordinates';
import {Button} from '../../../common/Button';
import {IconButton} from '../../../common/IconButton';
import {Row} from '../../../common/Row';
import {TextField} from '../../../common/TextField';
import {useEditDraft} from '../useEditDraft';
import {CornerDetails} from './CornerDetails';
import type {RowProps} from './CornerDetails';
import {getRowKey} from './getRowKey';
import type {RowActions} from './useRowActions';
import {ValueFields} from './ValueFields';

const COMMIT_DELAY_MS = 350;

type RowText = Pick<CornerRow, 'label' | 'values'>;

interface Props extends RowProps {
  interpretation: Interpretation;
  previousRowId?: string;
  nextRowId?: string;
  rowActions: RowActions;
}

/**
 * A keystroke converts this row only. The text reaches the draft, and so the
 * table-wide checks, after a pause or when the editor closes.
 */
export function RowEditor({
  interpretation,
  previousRowId,
  nextRowId,
  rowActions,
  ...rowProps
}: Props) {
  const {id, label, values} = rowProps.row;
  const rowKey = getRowKey(rowProps.row);
  const {t} = useTranslation();
  const editDraft = useEditDraft(rowProps.draftId);
  const [text, setText] = useState<RowText>({label, values});
  const commitText = useDebouncedCallback(
    (changes: RowText) =>
      editDraft(draft =>
        draft.table.rows.some(other => getRowKey(other) === rowKey)
          ? changeRow(id, changes)(draft)
          : {},
      ),
    COMMIT_DELAY_MS,
  );
  const row = {...rowProps.row, ...text};
  const corner = convertRow(row, interpretation);

  useLayoutEffect(() => commitText.flush, [commitText]);

  function changeText(changes: Partial<RowText>) {
    setText({...text, ...changes});
    commitText({...text, ...changes});
    // A page that finishes reading replaces the rows that are still blank in the draft.
    if (isBlankRow(rowProps.row)) {
      commitText.flush();
    }
  }

  const editNextRow = () =>
    nextRowId ? rowActions.showRow(nextRowId) : rowActions.addRow();

  return (
    <CornerDetails {...rowProps} row={row} corner={corner}>
      <TextField
        label={t('review.row.label')}
        value={text.label}
        onChangeText={value => changeText({label: value})}
        autoCorrect={false}
        containerStyle={styles.label}
      />
      <ValueFields
        values={text.values}
        axes={corner.axes}
        onChange={value => changeText({values: value})}
        onSubmit={editNextRow}
      />
      <Row canWrap style={styles.buttons}>
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('review.row.delete')}
          onPress={() => rowActions.deleteRow(row)}
        />
        <IconButton
          icon="arrow-up"
          label={t('review.row.moveUp')}
          isDisabled={!previousRowId}
          onPress={() =>
            previousRowId && editDraft(reorderRows([id, previousRowId]))
          }
        />
        <IconButton
          icon="arrow-down"
          label={t('review.row.moveDown')}
          isDisabled={!nextRowId}
          onPress={() => nextRowId && editDraft(reorderRows([nextRowId, id]))}
        />
        <Button
          variant="text"
          label={t('review.row.next')}
          onPress={editNextRow}
          style={styles.next}
        />
        <Button
          variant="text"
          label={t('review.row.done')}
          onPress={() => rowActions.selectRow(null)}
        />
      </Row>
    </CornerDetails>
  );
}

const styles = StyleSheet.create({
  label: {width: '49%'},
  buttons: {justifyContent: 'flex-end', gap: 0},
  next: {marginLeft: 'auto'},
});

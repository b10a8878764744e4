import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {changeRow} from '../../../../src/capture/draftEdits';
import type {Corner, CornerRow, Warning} from '../../../../src/coordinates';
import {AppText} from '../../../common/AppText';
import {Button} from '../../../common/Button';
import {Touchable} from '../../../common/Touchable';
import {useDescribeWarning} from '../../../common/useDescribeWarning';
import {spacing} from '../../../styles/theme';
import {useEditDraft} from '../useEditDraft';
import {CornerSummary} from './CornerSummary';

export interface RowProps {
  draftId: string;
  row: CornerRow;
  index: number;
  warnings: Warning[];
  onToggle: () => void;
}

/** `children` are the editing controls of the selected row. */
export function CornerDetails({
  draftId,
  row,
  index,
  corner,
  warnings,
  onToggle,
  children,
}: PropsWithChildren<RowProps & {corner: Corner}>) {
  const {t} = useTranslation();
  const describeWarning = useDescribeWarning();
  const editDraft = useEditDraft(draftId);
  const isExpanded = children !== undefined;

  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        accessibilityHint={t('review.row.editHint')}
        onPress={onToggle}
        style={styles.summary}>
        <CornerSummary
          row={row}
          index={index}
          corner={corner}
          hasWarning={warnings.length > 0}
          isExpanded={isExpanded}
        />
        {row.rawText !== '' && (
          <AppText
            variant="caption"
            color="secondaryText"
            numberOfLines={isExpanded ? undefined : 1}>
            {t('review.row.rawText', {text: row.rawText})}
          </AppText>
        )}
      </Touchable>
      {children}
      {warnings.map((warning, warningIndex) => (
        <AppText key={warningIndex} variant="detail" color="warning">
          {describeWarning(warning)}
        </AppText>
      ))}
      {row.isDoubtful && !corner.error && (
        <Button
          variant="text"
          icon="checkmark-circle-outline"
          label={t('review.row.confirm')}
          onPress={() => editDraft(changeRow(row.id, {isDoubtful: false}))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.xs},
});

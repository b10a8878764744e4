import {memo} from 'react';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {changeRow} from '../../../../src/capture/draftEdits';
import type {SourcePhoto} from '../../../../src/capture/sourcePhoto';
import type {Corner, CornerRow, Warning} from '../../../../src/coordinates';
import {AppText} from '../../../common/AppText';
import {Button} from '../../../common/Button';
import {Card} from '../../../common/Card';
import {Touchable} from '../../../common/Touchable';
import {useDescribeWarning} from '../../../common/useDescribeWarning';
import {colors, spacing} from '../../../styles/theme';
import {PhotoStrip} from '../../photo/PhotoStrip';
import {useEditDraft} from '../useEditDraft';
import {CornerSummary} from './CornerSummary';

export interface CornerCardProps {
  draftId: string;
  row: CornerRow;
  index: number;
  warnings?: Warning[];
  photo?: SourcePhoto;
  onSelect: (rowId: string | null) => void;
}

/** `children` are the editing controls of the selected row. */
export const CornerCard = memo(function CornerCardView({
  draftId,
  row,
  index,
  corner,
  warnings = [],
  photo,
  onSelect,
  children,
}: PropsWithChildren<CornerCardProps & {corner: Corner}>) {
  const {t} = useTranslation();
  const describeWarning = useDescribeWarning();
  const editDraft = useEditDraft(draftId);
  const isExpanded = children !== undefined;
  const hasWarning = warnings.length > 0;

  return (
    <Card
      testID="corner-row"
      style={[
        styles.card,
        hasWarning && styles.flagged,
        isExpanded && styles.expanded,
      ]}>
      {photo && row.region && <PhotoStrip photo={photo} region={row.region} />}
      <Touchable
        aria-expanded={isExpanded}
        accessibilityHint={t('review.row.editHint')}
        onPress={() => onSelect(isExpanded ? null : row.id)}
        style={styles.summary}>
        <CornerSummary
          row={row}
          index={index}
          corner={corner}
          hasWarning={hasWarning}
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
      {row.isDoubtful && (
        <Button
          variant="text"
          icon="checkmark-circle-outline"
          label={t('review.row.confirm')}
          onPress={() => editDraft(changeRow(row.id, {isDoubtful: false}))}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    marginTop: spacing.sm,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  flagged: {borderColor: colors.mapDoubt, backgroundColor: colors.warningTint},
  expanded: {borderColor: colors.accent, backgroundColor: colors.surface},
  summary: {gap: spacing.xs},
});

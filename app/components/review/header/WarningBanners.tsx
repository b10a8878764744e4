import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {reorderRows} from '../../../../src/capture/draftEdits';
import {orderRowsAroundPolygon} from '../../../../src/coordinates';
import type {Warning, WarningKind} from '../../../../src/coordinates';
import {Banner} from '../../../common/Banner';
import type {ButtonAction} from '../../../common/Button';
import {useDescribeWarning} from '../../../common/useDescribeWarning';
import type {ReviewProps} from '../reviewProps';
import {useEditDraft} from '../useEditDraft';

/** A crossing names a row, but its remedy applies to the whole table. */
function isTableWarning({kind, rowId}: Warning): boolean {
  return rowId === undefined || kind === 'crossing';
}

export function WarningBanners({
  draft,
  derivation,
  onShowRow,
}: ReviewProps & {onShowRow: (rowId: string) => void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const describeWarning = useDescribeWarning();
  const editDraft = useEditDraft(draft.id);
  const {warnings, rows} = derivation;
  const flaggedRowIds = new Set(
    warnings
      .filter(warning => !isTableWarning(warning))
      .map(warning => warning.rowId),
  );
  const firstFlaggedRow = rows.find(row => flaggedRowIds.has(row.id));

  const remedies: Partial<Record<WarningKind, ButtonAction[]>> = {
    crossing: [
      {
        label: t('review.putInOrder'),
        onPress: () =>
          editDraft(reorderRows(orderRowsAroundPolygon(derivation))),
      },
    ],
    blurred: [
      {
        label: t('review.retake'),
        onPress: () =>
          navigation.navigate('AddPage', {draftId: draft.id, isRetake: true}),
      },
    ],
  };

  return (
    <>
      {warnings.filter(isTableWarning).map((warning, index) => (
        <Banner
          key={index}
          tone="warning"
          message={describeWarning(warning)}
          actions={remedies[warning.kind]}
        />
      ))}
      {firstFlaggedRow && (
        <Banner
          tone="warning"
          message={t('review.flaggedRows', {count: flaggedRowIds.size})}
          actions={[
            {
              label: t('review.show'),
              onPress: () => onShowRow(firstFlaggedRow.id),
            },
          ]}
        />
      )}
    </>
  );
}

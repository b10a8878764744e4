import {useTranslation} from 'react-i18next';
import {selectIsDraftOutdated} from '../../../../src/redux/draftThunks';
import {useDescribeWarning} from '../../../common/useDescribeWarning';
import {useAppSelector} from '../../../providers/storeHooks';
import type {ReviewProps} from '../reviewProps';

const MAX_LISTED_COUNT = 30;

/** Returns the messages that the user must accept before saving, gravest first. */
export function useSaveWarnings({
  draft,
  derivation: {rows, corners, warnings},
}: ReviewProps): string[] {
  const {t} = useTranslation();
  const describeWarning = useDescribeWarning();
  const isOutdated = useAppSelector(
    state => !draft.isPristine && selectIsDraftOutdated(state, draft),
  );
  const unreadPageCount = draft.pages.filter(
    page => page.readStatus !== 'read' || page.lateTranscript,
  ).length;
  const omittedLabels = rows.flatMap((row, index) =>
    corners[index].error ? [row.label || String(index + 1)] : [],
  );
  const messages: string[] = [];

  if (omittedLabels.length > 0) {
    const ellipsis = omittedLabels.length > MAX_LISTED_COUNT ? '…' : '';
    messages.push(
      t('review.save.omittedRows', {
        count: omittedLabels.length,
        labels: omittedLabels.slice(0, MAX_LISTED_COUNT).join(', ') + ellipsis,
      }),
    );
  }
  if (unreadPageCount > 0) {
    messages.push(t('review.save.unreadPages', {count: unreadPageCount}));
  }
  if (isOutdated) {
    messages.push(t('review.save.outdated'));
  }
  messages.push(...warnings.slice(0, MAX_LISTED_COUNT).map(describeWarning));
  if (warnings.length > MAX_LISTED_COUNT) {
    messages.push(
      t('review.save.moreWarnings', {
        count: warnings.length - MAX_LISTED_COUNT,
      }),
    );
  }
  return messages;
}

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {findUnreadPage} from '../../../../src/capture/draft';
import {resolveLateTranscripts} from '../../../../src/capture/draftEdits';
import {Banner} from '../../../common/Banner';
import type {ReviewProps} from '../reviewProps';
import {useEditDraft} from '../useEditDraft';

const LATE_RESOLUTIONS = ['dismiss', 'append', 'replace'] as const;

/** What the user should know about the pages that have been read. */
export function ReadResultBanners({draft, derivation}: ReviewProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const editDraft = useEditDraft(draft.id);
  const {pages} = draft;
  const emptyPageNumbers = pages.flatMap((page, index) =>
    page.hasNoRows ? [index + 1] : [],
  );

  if (findUnreadPage(draft)?.readStatus === 'reading') {
    return null;
  }
  if (pages.some(page => page.lateTranscript)) {
    return (
      <Banner
        tone="primary"
        message={t('review.late.message')}
        actions={LATE_RESOLUTIONS.map(resolution => ({
          label: t(`review.late.${resolution}`),
          onPress: () => editDraft(resolveLateTranscripts(resolution)),
        }))}
      />
    );
  }
  if (emptyPageNumbers.length > 0 && draft.table.rows.length === 0) {
    const isBlurred = derivation.warnings.some(({kind}) => kind === 'blurred');
    return (
      <Banner
        tone="danger"
        message={t(isBlurred ? 'review.tooBlurred' : 'review.noCoordinates')}
        actions={[
          {
            label: t('review.retake'),
            onPress: () =>
              navigation.navigate('AddPage', {
                draftId: draft.id,
                isRetake: true,
              }),
          },
        ]}
      />
    );
  }
  return (
    <>
      {emptyPageNumbers.length > 0 && (
        <Banner
          tone="warning"
          message={t('review.emptyPages', {
            count: emptyPageNumbers.length,
            numbers: emptyPageNumbers.join(', '),
          })}
        />
      )}
      {pages.some(page => page.reader === 'server') && (
        <Banner tone="warning" message={t('review.readByServer')} />
      )}
    </>
  );
}

import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {findUnreadPage} from '../../../../src/capture/draft';
import type {Draft} from '../../../../src/capture/draft';
import {selectReaderName} from '../../../../src/redux/readPage';
import {
  cancelRead,
  retryRead,
  selectIsWaitingForNetwork,
} from '../../../../src/redux/readQueue';
import {AppText} from '../../../common/AppText';
import {Banner} from '../../../common/Banner';
import {Button} from '../../../common/Button';
import {Card} from '../../../common/Card';
import {PhotoThumbnail} from '../../../common/PhotoThumbnail';
import {ProgressBar} from '../../../common/ProgressBar';
import {Row} from '../../../common/Row';
import {useAppDispatch, useAppSelector} from '../../../providers/storeHooks';
import {colors, spacing} from '../../../styles/theme';

/** The progress of the first unread page, or why it is not being read. */
export function ReadStatus({draft}: {draft: Draft}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const page = findUnreadPage(draft);
  const pageProgress = useAppSelector(state =>
    page?.readStatus === 'reading' ? state.drafts.readProgress : 0,
  );
  const isOffline = useAppSelector(
    state => page && selectIsWaitingForNetwork(state, page),
  );
  const usesServer = useAppSelector(
    state => page && selectReaderName(state, page) === 'server',
  );
  if (!page) {
    return null;
  }

  const key = {draftId: draft.id, pageId: page.id};
  const pageIndex = draft.pages.indexOf(page);
  const total = draft.pages.length;
  const pagePrefix =
    total > 1
      ? t('review.reading.pagePrefix', {number: pageIndex + 1, total})
      : '';
  const problem = isOffline ? 'offline' : page.failure;

  if (problem) {
    const retry = {
      label: t('common.retry'),
      onPress: () => dispatch(retryRead(key)),
    };
    const readOnDevice = {
      label: t('review.reading.useDevice'),
      onPress: () => dispatch(retryRead(key, 'device')),
    };
    return (
      <Banner
        tone={page.readStatus === 'failed' ? 'danger' : 'warning'}
        message={pagePrefix + t(`capture.readFailures.${problem}`)}
        actions={[
          ...(usesServer ? [readOnDevice] : []),
          ...(isOffline ? [] : [retry]),
        ]}
      />
    );
  }
  return (
    <Card style={styles.card}>
      {draft.table.rows.length === 0 && (
        <PhotoThumbnail photo={page} size={220} />
      )}
      <Row>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <AppText variant="title">{t('review.reading.title')}</AppText>
      </Row>
      <AppText variant="detail" color="secondaryText" style={styles.detail}>
        {pagePrefix +
          t(usesServer ? 'review.reading.onServer' : 'review.reading.onDevice')}
      </AppText>
      <ProgressBar
        label={t('review.reading.title')}
        fraction={(pageIndex + pageProgress) / total}
      />
      <Button
        variant="text"
        label={t('common.cancel')}
        onPress={() => dispatch(cancelRead(key))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', padding: spacing.lg},
  detail: {textAlign: 'center'},
});

import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {findUnreadPage} from '../../../src/capture/draft';
import type {Draft} from '../../../src/capture/draft';
import {retryRead} from '../../../src/redux/readQueue';
import {AppText} from '../../common/AppText';
import {Card} from '../../common/Card';
import {IconButton} from '../../common/IconButton';
import {PhotoThumbnail} from '../../common/PhotoThumbnail';
import {Tag} from '../../common/Tag';
import {Touchable} from '../../common/Touchable';
import {useFormatters} from '../../common/useFormatters';
import {useAppDispatch} from '../../providers/storeHooks';
import {spacing} from '../../styles/theme';

const STATUS_TONES = {
  queued: 'warning',
  reading: 'primary',
  read: 'neutral',
  failed: 'danger',
} as const;

interface Props {
  draft: Draft;
  isDisabled: boolean;
  onOpen: () => void;
  onDelete: () => void;
}

export function DraftCard({draft, isDisabled, onOpen, onDelete}: Props) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const dispatch = useAppDispatch();
  const unreadPage = findUnreadPage(draft);
  const status = unreadPage?.readStatus ?? 'read';

  return (
    <Card testID="draft" style={styles.card}>
      <Touchable disabled={isDisabled} onPress={onOpen} style={styles.summary}>
        {draft.pages.length > 0 && (
          <PhotoThumbnail photo={draft.pages[0]} size={48} />
        )}
        <View style={styles.details}>
          <AppText variant="heading" numberOfLines={2}>
            {draft.name.trim() || formatDateTime(draft.createdAt)}
          </AppText>
          <Tag
            tone={STATUS_TONES[status]}
            label={t(`capture.drafts.status.${status}`)}
          />
        </View>
      </Touchable>
      {unreadPage && status !== 'reading' && (
        <IconButton
          icon="refresh"
          color="primary"
          label={t('common.retry')}
          onPress={() =>
            dispatch(retryRead({draftId: draft.id, pageId: unreadPage.id}))
          }
        />
      )}
      <IconButton
        icon="trash-outline"
        color="secondaryText"
        label={t('capture.drafts.delete')}
        isDisabled={isDisabled}
        onPress={onDelete}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingRight: spacing.xs,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  details: {flex: 1, alignItems: 'flex-start', gap: 2},
});

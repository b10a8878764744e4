import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner} from '../../../common/Banner';
import {useAppSelector} from '../../../providers/storeHooks';
import {layout} from '../../../styles/layout';
import type {ReviewProps} from '../reviewProps';
import {ChoiceBanners} from './ChoiceBanners';
import {FixBanners} from './FixBanners';
import {PreviewCard} from './PreviewCard';
import {ReadResultBanners} from './ReadResultBanners';
import {ReadStatus} from './ReadStatus';
import {WarningBanners} from './WarningBanners';

interface Props extends ReviewProps {
  selectedRowId: string | null;
  onShowRow: (rowId: string) => void;
  onAsk: (question: 'zone' | 'parcel') => void;
}

export function ReviewHeader({
  selectedRowId,
  onShowRow,
  onAsk,
  ...review
}: Props) {
  const {t} = useTranslation();
  const hasWriteFailed = useAppSelector(state => state.drafts.hasWriteFailed);
  return (
    <View style={layout.stack}>
      {hasWriteFailed && (
        <Banner tone="danger" message={t('review.draftNotStored')} />
      )}
      <ReadStatus draft={review.draft} />
      <ReadResultBanners {...review} />
      <FixBanners {...review} />
      {review.derivation.rows.length > 0 && (
        <PreviewCard {...review} selectedRowId={selectedRowId} />
      )}
      <ChoiceBanners {...review} onAsk={onAsk} />
      {review.draft.table.rows.length > 0 && (
        <WarningBanners {...review} onShowRow={onShowRow} />
      )}
    </View>
  );
}

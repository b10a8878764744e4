import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Claim} from '../../../src/claims/claim';
import {openClaimDraft} from '../../../src/redux/draftThunks';
import {Card} from '../../common/Card';
import {ListRow} from '../../common/ListRow';
import {useAppDispatch} from '../../providers/storeHooks';
import {OfflineStatusTag} from '../download/OfflineStatusTag';
import {ClaimShareRows} from '../share/ClaimShareRows';

export type ClaimSheet = 'download' | 'rename' | 'delete';

interface Props {
  claim: Claim;
  onOpenSheet: (sheet: ClaimSheet) => void;
}

export function ClaimActions({claim, onOpenSheet}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  function editPoints() {
    navigation.navigate('Review', {draftId: dispatch(openClaimDraft(claim))});
  }

  return (
    <>
      <Card>
        <ListRow
          icon="cloud-download-outline"
          title={t('claim.download')}
          tag={<OfflineStatusTag claimId={claim.id} />}
          onPress={() => onOpenSheet('download')}
        />
        <ClaimShareRows claim={claim} />
      </Card>
      <Card>
        <ListRow
          icon="create-outline"
          title={t('claim.editPoints')}
          onPress={editPoints}
        />
        <ListRow
          icon="text-outline"
          title={t('claim.rename')}
          onPress={() => onOpenSheet('rename')}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('common.delete')}
          onPress={() => onOpenSheet('delete')}
        />
      </Card>
    </>
  );
}

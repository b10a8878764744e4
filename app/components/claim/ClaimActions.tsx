import {useTranslation} from 'react-i18next';
import type {Claim} from '../../../src/claims/claim';
import {Card} from '../../common/Card';
import {ListRow} from '../../common/ListRow';
import {OfflineStatusTag} from '../download/OfflineStatusTag';
import {ClaimShareRows} from '../share/ClaimShareRows';

export type ClaimSheet = 'download' | 'rename' | 'delete';

interface Props {
  claim: Claim;
  onEditPoints: () => void;
  onOpenSheet: (sheet: ClaimSheet) => void;
}

export function ClaimActions({claim, onEditPoints, onOpenSheet}: Props) {
  const {t} = useTranslation();
  return (
    <>
      <Card>
        <ListRow
          icon="cloud-download-outline"
          title={t('claim.download')}
          accessory={<OfflineStatusTag claimId={claim.id} />}
          onPress={() => onOpenSheet('download')}
        />
        <ClaimShareRows claim={claim} />
      </Card>
      <Card>
        <ListRow
          icon="create-outline"
          title={t('claim.editPoints')}
          onPress={onEditPoints}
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

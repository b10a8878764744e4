import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {deleteClaimAndDraft} from '../../../src/redux/draftThunks';
import {ConfirmSheet} from '../../common/ConfirmSheet';
import {EmptyState} from '../../common/EmptyState';
import {Screen} from '../../common/Screen';
import type {StackScreenProps} from '../../navigation/routes';
import {useAppDispatch, useAppSelector} from '../../providers/storeHooks';
import {RouteDownloadSheet} from '../download/RouteDownloadSheet';
import type {ClaimSheet} from './ClaimActions';
import {ClaimDetails} from './ClaimDetails';
import {RenameSheet} from './RenameSheet';

export function ClaimDetailScreen({
  route,
  navigation,
}: StackScreenProps<'ClaimDetail'>) {
  const {claimId} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  // Becomes a tombstone if the claim is deleted here, or by sync, while the screen is open.
  const claim = useAppSelector(state => state.claims.entities[claimId]);
  const [sheet, setSheet] = useState<ClaimSheet | null>(null);
  const closeSheet = () => setSheet(null);

  return (
    <Screen title={claim.name}>
      {claim.deleted ? (
        <EmptyState icon="trash-outline" title={t('claim.deleted')} />
      ) : (
        <ClaimDetails claim={claim} onOpenSheet={setSheet} />
      )}
      <RenameSheet
        claim={claim}
        isVisible={sheet === 'rename'}
        onClose={closeSheet}
      />
      <RouteDownloadSheet
        claimId={sheet === 'download' ? claimId : null}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={sheet === 'delete'}
        title={t('claim.deleteTitle')}
        message={t('claim.deleteMessage', {name: claim.name})}
        confirmLabel={t('common.delete')}
        onConfirm={() => dispatch(deleteClaimAndDraft(claimId))}
        onFinished={navigation.goBack}
        onClose={closeSheet}
      />
    </Screen>
  );
}

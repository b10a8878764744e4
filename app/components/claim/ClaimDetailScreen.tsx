import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectClaim} from '../../../src/redux/claimsSlice';
import {
  deleteClaimAndDraft,
  openClaimDraft,
} from '../../../src/redux/draftThunks';
import {Button} from '../../common/Button';
import {Card} from '../../common/Card';
import {ClaimStatistics} from '../../common/ClaimStatistics';
import {ConfirmSheet} from '../../common/ConfirmSheet';
import {EmptyState} from '../../common/EmptyState';
import {KeyboardAwareList} from '../../common/KeyboardAwareList';
import {MapCard} from '../../common/map/MapCard';
import {Screen} from '../../common/Screen';
import {SectionHeading} from '../../common/Section';
import {showToast} from '../../common/toast';
import type {StackScreenProps} from '../../navigation/routes';
import {useAppDispatch, useAppSelector} from '../../providers/storeHooks';
import {spacing} from '../../styles/theme';
import {RouteDownloadSheet} from '../download/RouteDownloadSheet';
import {SourcePhotos} from '../photo/SourcePhotos';
import {ClaimActions} from './ClaimActions';
import type {ClaimSheet} from './ClaimActions';
import {NotesField} from './NotesField';
import {RenameSheet} from './RenameSheet';
import {VertexRow} from './VertexRow';

export function ClaimDetailScreen({
  route,
  navigation,
}: StackScreenProps<'ClaimDetail'>) {
  const {claimId} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const claim = useAppSelector(state => selectClaim(state, claimId));
  const [sheet, setSheet] = useState<ClaimSheet | null>(null);
  const closeSheet = () => setSheet(null);

  async function deleteAndLeave() {
    await dispatch(deleteClaimAndDraft(claimId));
    navigation.goBack();
    showToast('success', t('claim.deleted'));
  }

  if (!claim) {
    return (
      <Screen title={t('claim.deleted')}>
        <EmptyState icon="trash-outline" title={t('claim.deleted')} />
      </Screen>
    );
  }

  const photos = claim.source?.photos ?? [];
  const header = (
    <View style={styles.header}>
      <MapCard kind={claim.kind} points={claim.points}>
        <ClaimStatistics {...claim} />
        <Button
          icon="map-outline"
          label={t('claim.showOnMap')}
          onPress={() =>
            navigation.popTo('Tabs', {screen: 'Map', params: {claimId}})
          }
        />
      </MapCard>
      <ClaimActions
        claim={claim}
        onEditPoints={() =>
          navigation.navigate('Review', {
            draftId: dispatch(openClaimDraft(claim)),
          })
        }
        onOpenSheet={setSheet}
      />
      <Card>
        <NotesField claim={claim} />
      </Card>
      {photos.length > 0 && <SourcePhotos photos={photos} />}
      <SectionHeading title={t(`claim.pointList.${claim.kind}`)} />
    </View>
  );

  return (
    <Screen title={claim.name}>
      <KeyboardAwareList
        data={claim.points}
        renderItem={({item, index}) => <VertexRow point={item} index={index} />}
        ListHeaderComponent={header}
      />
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
        onConfirm={deleteAndLeave}
        onClose={closeSheet}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md},
});

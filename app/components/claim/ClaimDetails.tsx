import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Claim} from '../../../src/claims/claim';
import {Button} from '../../common/Button';
import {Card} from '../../common/Card';
import {ClaimStatistics} from '../../common/ClaimStatistics';
import {KeyboardAwareList} from '../../common/KeyboardAwareList';
import {MapCard} from '../../common/map/MapCard';
import {SectionHeading} from '../../common/Section';
import {spacing} from '../../styles/theme';
import {SourcePhotos} from '../photo/SourcePhotos';
import {ClaimActions} from './ClaimActions';
import type {ClaimSheet} from './ClaimActions';
import {NotesField} from './NotesField';
import {VertexRow} from './VertexRow';

interface Props {
  claim: Claim;
  onOpenSheet: (sheet: ClaimSheet) => void;
}

export function ClaimDetails({claim, onOpenSheet}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const photos = claim.source?.photos ?? [];

  function showOnMap() {
    navigation.navigate(
      'Tabs',
      {screen: 'Map', params: {claimId: claim.id}},
      {pop: true},
    );
  }

  return (
    <KeyboardAwareList
      data={claim.points}
      renderItem={({item, index}) => <VertexRow point={item} index={index} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <MapCard kind={claim.kind} points={claim.points}>
            <ClaimStatistics {...claim} />
            <Button
              icon="map-outline"
              label={t('claim.showOnMap')}
              onPress={showOnMap}
            />
          </MapCard>
          <ClaimActions claim={claim} onOpenSheet={onOpenSheet} />
          <Card>
            <NotesField claim={claim} />
          </Card>
          {photos.length > 0 && <SourcePhotos photos={photos} />}
          <SectionHeading title={t(`claim.pointList.${claim.kind}`)} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md},
});

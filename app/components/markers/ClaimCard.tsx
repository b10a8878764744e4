import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Pressable} from 'react-native-gesture-handler';
import type {Claim} from '../../../src/claims/claim';
import {AppText} from '../../common/AppText';
import {Card} from '../../common/Card';
import {Row} from '../../common/Row';
import {useFormatters} from '../../common/useFormatters';
import {opacities, spacing} from '../../styles/theme';
import {OfflineStatusTag} from '../download/OfflineStatusTag';
import {ClaimThumbnail} from './ClaimThumbnail';

interface Props {
  claim: Claim;
  onOpen: (claimId: string) => void;
  onDownload: (claimId: string) => void;
}

export const ClaimCard = memo(function ClaimCardView({
  claim,
  onOpen,
  onDownload,
}: Props) {
  const {t} = useTranslation();
  const {formatArea} = useFormatters();
  const count = t(`common.pointCount.${claim.kind}`, {
    count: claim.cornerCount,
  });

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityHint={t('markers.longPressHint')}
      onPress={() => onOpen(claim.id)}
      onLongPress={() => onDownload(claim.id)}
      style={({pressed}) => pressed && styles.pressed}>
      <Card style={styles.card}>
        <ClaimThumbnail claim={claim} />
        <View style={styles.details}>
          <AppText variant="heading" numberOfLines={2}>
            {claim.name}
          </AppText>
          <AppText variant="detail" color="secondaryText">
            {claim.kind === 'polygon'
              ? `${formatArea(claim.areaM2)} · ${count}`
              : count}
          </AppText>
          <Row>
            <OfflineStatusTag claimId={claim.id} />
          </Row>
        </View>
      </Card>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  details: {flex: 1, gap: 2},
  pressed: {opacity: opacities.pressed},
});

import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import type {Point} from '../../../src/claims/point';
import {AppText} from '../../common/AppText';
import {Card} from '../../common/Card';
import {CornerBadge} from '../../common/CornerBadge';
import {Tag} from '../../common/Tag';
import {formatLatLng} from '../../common/useFormatters';
import {spacing} from '../../styles/theme';

export function VertexRow({point, index}: {point: Point; index: number}) {
  const {t} = useTranslation();
  return (
    <Card testID="vertex-row" style={styles.card}>
      <CornerBadge label={point.label} index={index} />
      <View style={styles.details}>
        <AppText selectable testID="vertex-position">
          {formatLatLng(point)}
        </AppText>
        {point.warning !== undefined && (
          <Tag
            tone="warning"
            icon="warning-outline"
            label={t('claim.savedWithWarning')}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  details: {flex: 1, alignItems: 'flex-start'},
});

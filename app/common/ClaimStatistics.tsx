import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Claim} from '../../src/claims/claim';
import {layout} from '../styles/layout';
import {spacing} from '../styles/theme';
import {AppText} from './AppText';
import {Row} from './Row';
import {useFormatters} from './useFormatters';

function Statistic({
  label,
  value,
  detail,
}: {
  label: string;
  value: string;
  detail?: string;
}) {
  return (
    <View accessible style={layout.grow}>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="title">{value}</AppText>
      {detail !== undefined && (
        <AppText variant="detail" color="secondaryText">
          {detail}
        </AppText>
      )}
    </View>
  );
}

export function ClaimStatistics({
  kind,
  areaM2,
  perimeterM,
  cornerCount,
}: Pick<Claim, 'kind' | 'areaM2' | 'perimeterM' | 'cornerCount'>) {
  const {t} = useTranslation();
  const {formatArea, formatLargeArea, formatDistance} = useFormatters();
  return (
    <Row canWrap style={styles.row}>
      {kind === 'polygon' && (
        <>
          <Statistic
            label={t('claim.area')}
            value={formatArea(areaM2)}
            detail={formatLargeArea(areaM2)}
          />
          <Statistic
            label={t('claim.perimeter')}
            value={formatDistance(perimeterM)}
          />
        </>
      )}
      <Statistic
        label={t(`claim.points.${kind}`)}
        value={String(cornerCount)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start', columnGap: spacing.lg},
});

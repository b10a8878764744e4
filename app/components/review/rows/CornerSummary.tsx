import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Corner, CornerRow} from '../../../../src/coordinates';
import {AppText} from '../../../common/AppText';
import {CornerBadge} from '../../../common/CornerBadge';
import {Icon} from '../../../common/Icon';
import {Row} from '../../../common/Row';
import {formatLatLng} from '../../../common/useFormatters';
import {layout} from '../../../styles/layout';
import {spacing} from '../../../styles/theme';

interface Props {
  row: CornerRow;
  index: number;
  corner: Corner;
  hasWarning: boolean;
  isExpanded: boolean;
}

/** The row's values in printed order, over the position that they convert to. */
export function CornerSummary({
  row,
  index,
  corner: {lat, lng, format},
  hasWarning,
  isExpanded,
}: Props) {
  const {t} = useTranslation();
  return (
    <Row>
      <CornerBadge label={row.label} index={index} />
      <View style={layout.fill}>
        <Row canWrap style={styles.line}>
          {row.values.map((value, valueIndex) => (
            <AppText key={valueIndex} variant="heading" numberOfLines={2}>
              {value || '—'}
            </AppText>
          ))}
        </Row>
        <Row canWrap style={styles.line}>
          <AppText
            testID="corner-position"
            variant="detail"
            color="secondaryText">
            {lat !== null && lng !== null
              ? formatLatLng({lat, lng})
              : t('review.row.noPosition')}
          </AppText>
          {format && (
            <AppText variant="tag" color="secondaryText">
              {t(`review.formats.${format}`)}
            </AppText>
          )}
        </Row>
      </View>
      {hasWarning && <Icon name="warning" color="warning" />}
      <Icon
        name={isExpanded ? 'chevron-up' : 'create-outline'}
        size={18}
        color="secondaryText"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {columnGap: spacing.md, rowGap: 0},
});

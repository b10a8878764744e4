import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import type {LatLng} from '../../../src/geo/types';
import {measureRuler} from '../../../src/map/ruler';
import {AppText} from '../../common/AppText';
import {Button} from '../../common/Button';
import {Card} from '../../common/Card';
import {Row} from '../../common/Row';
import {useFormatters} from '../../common/useFormatters';
import {layout} from '../../styles/layout';
import {colors} from '../../styles/theme';

interface Props {
  points: readonly LatLng[];
  onChange: (points: LatLng[]) => void;
}

export function RulerPanel({points, onChange}: Props) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  const listRef = useRef<ScrollView>(null);
  const {segmentsM, totalM} = measureRuler(points);
  const isEmpty = points.length === 0;

  return (
    <Card style={styles.panel}>
      <Row canWrap>
        <AppText variant="title" style={layout.grow}>
          {t('map.ruler.total', {distance: formatDistance(totalM)})}
        </AppText>
        <Row>
          <Button
            variant="text"
            label={t('common.undo')}
            isDisabled={isEmpty}
            onPress={() => onChange(points.slice(0, -1))}
          />
          <Button
            variant="text"
            label={t('map.ruler.clear')}
            isDisabled={isEmpty}
            onPress={() => onChange([])}
          />
        </Row>
      </Row>
      {segmentsM.length === 0 && (
        <AppText variant="detail" color="secondaryText">
          {t('map.ruler.hint')}
        </AppText>
      )}
      <ScrollView
        ref={listRef}
        tabIndex={0}
        onContentSizeChange={() => listRef.current?.scrollToEnd()}
        style={styles.segments}>
        {segmentsM.map((segmentM, index) => (
          <Row key={index} testID="ruler-segment">
            <AppText variant="detail" color="secondaryText" style={layout.fill}>
              {t('map.ruler.segment', {from: index + 1, to: index + 2})}
            </AppText>
            <AppText>{formatDistance(segmentM)}</AppText>
          </Row>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {gap: 0, paddingTop: 2, backgroundColor: colors.translucentSurface},
  segments: {maxHeight: 100},
});

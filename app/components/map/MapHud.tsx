import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Viewport} from '../../../src/map/types';
import {selectIsOnline} from '../../../src/redux/deviceSlice';
import {IconButton} from '../../common/IconButton';
import {MapPill} from '../../common/MapPill';
import {Row} from '../../common/Row';
import type {LocationState} from '../../common/useLocation';
import {useAppSelector} from '../../providers/storeHooks';
import {MIN_TOUCH_SIZE} from '../../styles/theme';
import {OfflineBadge} from '../download/OfflineBadge';
import {CompassButton} from './CompassButton';
import {GpsPill} from './GpsPill';

interface Props {
  viewport: Viewport | null;
  location: LocationState;
  isTilted: boolean;
  onToggleTilt: () => void;
  onResetBearing: () => void;
}

export function MapHud({
  viewport,
  location,
  isTilted,
  onToggleTilt,
  onResetBearing,
}: Props) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <Row style={[styles.hud, {marginTop: insets.top}]}>
      <Row canWrap style={styles.pills}>
        <OfflineBadge viewport={viewport} />
        <GpsPill {...location} />
        {!isOnline && (
          <MapPill icon="airplane-outline" label={t('map.noConnection')} />
        )}
      </Row>
      <CompassButton
        bearingDeg={viewport?.bearingDeg ?? 0}
        onPress={onResetBearing}
      />
      <IconButton
        isFloating
        icon="layers-outline"
        label={t('map.tilt')}
        isOn={isTilted}
        onPress={onToggleTilt}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Takes only the spare height, so that large pills cannot push the tools off screen.
  hud: {
    flex: 1,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  pills: {
    flex: 1,
    alignContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    pointerEvents: 'none',
  },
});

import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Claim} from '../../../src/claims/claim';
import type {LatLng} from '../../../src/geo/types';
import {fitCamera} from '../../../src/map/camera';
import {findClaimAt} from '../../../src/map/hitTest';
import type {MapSize} from '../../../src/map/types';
import {selectClaims} from '../../../src/redux/claimsSlice';
import {Banner} from '../../common/Banner';
import {SatelliteMap} from '../../common/map/SatelliteMap';
import {useBackHandler} from '../../common/useBackHandler';
import {useLocation} from '../../common/useLocation';
import {useServices} from '../../providers/ServicesContext';
import {useAppSelector} from '../../providers/storeHooks';
import {spacing} from '../../styles/theme';
import {AreaDownloadSheet} from '../download/AreaDownloadSheet';
import {MapHud} from './MapHud';
import {MapTools} from './MapTools';
import {RulerPanel} from './RulerPanel';
import {useCameraControl} from './useCameraControl';
import type {FollowMode} from './useCameraControl';
import {useMapContent} from './useMapContent';
import {usePersistedViewport} from './usePersistedViewport';

type Panel = 'none' | 'ruler' | 'download';

interface Props {
  size: MapSize;
  claimToShow?: Claim;
  onClaimShown: () => void;
}

export function MapWorkspace({size, claimToShow, onClaimShown}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {openSystemSettings} = useServices();
  const claims = useAppSelector(selectClaims);
  const isFocused = useIsFocused();
  const location = useLocation(isFocused);
  const {initialCamera, viewport, setViewport} = usePersistedViewport(
    claims,
    size,
  );
  const {moveCamera, ...camera} = useCameraControl(location.fix);
  const [panel, setPanel] = useState<Panel>('none');
  const [rulerPoints, setRulerPoints] = useState<LatLng[]>([]);
  const {zoom} = viewport ?? initialCamera;
  const content = useMapContent(claims, rulerPoints, location, zoom);

  useEffect(() => {
    if (claimToShow) {
      moveCamera(fitCamera(claimToShow.points, size));
      onClaimShown();
    }
  }, [claimToShow, size, moveCamera, onClaimShown]);

  function showPanel(nextPanel: Panel) {
    setPanel(nextPanel);
    setRulerPoints([]);
  }
  useBackHandler(panel !== 'none', () => showPanel('none'));

  function handleMapPress(position: LatLng) {
    if (panel === 'ruler') {
      setRulerPoints(points => [...points, position]);
      return;
    }
    const claim = findClaimAt(claims, position, zoom);
    if (claim && panel === 'none') {
      navigation.navigate('ClaimDetail', {claimId: claim.id});
    }
  }

  function toggleFollowMode(mode: FollowMode) {
    if (location.failure && mode !== camera.followMode) {
      void location.requestPermission();
    }
    camera.toggleFollowMode(mode, zoom);
  }

  return (
    <>
      <SatelliteMap
        {...content}
        isInteractive
        size={size}
        initialCamera={initialCamera}
        cameraUpdate={camera.cameraUpdate}
        onViewportChange={setViewport}
        onUserGesture={camera.stopFollowing}
        onPress={handleMapPress}
      />
      <View style={styles.controls}>
        <MapHud
          viewport={viewport}
          location={location}
          isTilted={camera.isTilted}
          onToggleTilt={camera.toggleTilt}
          onResetBearing={camera.resetBearing}
        />
        {panel !== 'download' && (
          <MapTools
            followMode={camera.followMode}
            isRulerOn={panel === 'ruler'}
            onToggleRuler={() =>
              showPanel(panel === 'ruler' ? 'none' : 'ruler')
            }
            onToggleFollowMode={toggleFollowMode}
            onDownload={() => showPanel('download')}
          />
        )}
        {panel === 'none' &&
          camera.followMode !== 'off' &&
          location.failure && (
            <Banner
              tone="warning"
              message={t(`map.cannotFollow.${location.failure}`)}
              actions={[
                {label: t('common.openSettings'), onPress: openSystemSettings},
              ]}
            />
          )}
        {panel === 'ruler' && (
          <RulerPanel points={rulerPoints} onChange={setRulerPoints} />
        )}
      </View>
      {viewport && (
        <AreaDownloadSheet
          // A visible modal consumes Android's back button, even from a hidden tab.
          isVisible={panel === 'download' && isFocused}
          viewport={viewport}
          onClose={() => showPanel('none')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    flex: 1,
    gap: spacing.md,
    padding: spacing.md,
    paddingBottom: spacing.xl,
    pointerEvents: 'box-none',
  },
});

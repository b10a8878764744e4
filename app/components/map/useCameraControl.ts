import {useCallback, useEffect, useState} from 'react';
import type {PositionFix} from '../../../src/device/services';
import type {StoredCamera} from '../../../src/map/camera';
import type {MapCamera} from '../../../src/map/types';

const TILTED_PITCH_DEG = 55;
const MIN_FOLLOW_ZOOM = 13;

/** 'user' keeps north up; 'track' turns the map to the direction of travel. */
export type FollowMode = 'off' | 'user' | 'track';

export function useCameraControl(fix: PositionFix | null) {
  const [followMode, setFollowMode] = useState<FollowMode>('off');
  const [cameraUpdate, setCameraUpdate] = useState<Partial<MapCamera>>();
  const pitchDeg = cameraUpdate?.pitchDeg ?? 0;

  // Each update extends the last, because it interrupts that one's animation.
  useEffect(() => {
    if (fix && followMode !== 'off') {
      setCameraUpdate(previous => ({
        ...previous,
        center: fix,
        bearingDeg:
          followMode === 'user' ? 0 : (fix.courseDeg ?? previous?.bearingDeg),
      }));
    }
  }, [fix, followMode]);

  function resetBearing() {
    setFollowMode('off');
    setCameraUpdate({pitchDeg, bearingDeg: 0});
  }

  function toggleFollowMode(mode: FollowMode, currentZoom: number) {
    if (mode === followMode) {
      resetBearing();
    } else {
      setFollowMode(mode);
      setCameraUpdate({pitchDeg, zoom: Math.max(currentZoom, MIN_FOLLOW_ZOOM)});
    }
  }

  function toggleTilt() {
    setCameraUpdate({pitchDeg: pitchDeg === 0 ? TILTED_PITCH_DEG : 0});
  }

  const stopFollowing = useCallback(() => setFollowMode('off'), []);

  const moveCamera = useCallback((camera: StoredCamera) => {
    setFollowMode('off');
    setCameraUpdate({...camera, bearingDeg: 0, pitchDeg: 0});
  }, []);

  return {
    cameraUpdate,
    followMode,
    isTilted: pitchDeg > 0,
    toggleFollowMode,
    toggleTilt,
    resetBearing,
    stopFollowing,
    moveCamera,
  };
}

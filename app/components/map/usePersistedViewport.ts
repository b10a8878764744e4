import {useEffect, useState} from 'react';
import {useDebouncedCallback} from 'use-debounce';
import type {Claim} from '../../../src/claims/claim';
import {fitCamera} from '../../../src/map/camera';
import type {MapSize, Viewport} from '../../../src/map/types';
import {saveLastCamera, selectLastCamera} from '../../../src/redux/mapSlice';
import {useAppDispatch, useAppSelector} from '../../providers/storeHooks';

const SAVE_DELAY_MS = 500;
/** Below this zoom the view is the whole world, which is not worth restoring. */
const MIN_RESTORED_ZOOM = 2;

/** Opens the map where it was left, or else on the claims. */
export function usePersistedViewport(claims: readonly Claim[], size: MapSize) {
  const dispatch = useAppDispatch();
  const lastCamera = useAppSelector(selectLastCamera);
  const [initialCamera] = useState(() =>
    lastCamera && lastCamera.zoom >= MIN_RESTORED_ZOOM
      ? lastCamera
      : fitCamera(
          claims.flatMap(claim => claim.points),
          size,
        ),
  );
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const saveViewport = useDebouncedCallback(
    (value: Viewport) => dispatch(saveLastCamera(value)),
    SAVE_DELAY_MS,
  );

  useEffect(() => {
    if (viewport) {
      void saveViewport(viewport);
    }
  }, [viewport, saveViewport]);

  return {initialCamera, viewport, setViewport};
}

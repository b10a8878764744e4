import {useEffect, useState} from 'react';
import type {Viewport} from '../../../src/map/types';
import {selectTileRevision} from '../../../src/redux/packsSlice';
import {checkViewStored} from '../../../src/redux/packVerification';
import {useAppDispatch, useAppSelector} from '../../providers/storeHooks';

/** True when every tile that `viewport` draws is on disk. */
export function useIsViewportStored(viewport: Viewport | null): boolean {
  const dispatch = useAppDispatch();
  const tileRevision = useAppSelector(selectTileRevision);
  const [isStored, setIsStored] = useState(false);

  useEffect(() => {
    let isCurrent = true;
    if (viewport) {
      void dispatch(checkViewStored(viewport)).then(
        result => isCurrent && setIsStored(result),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [dispatch, viewport, tileRevision]);

  return viewport !== null && isStored;
}

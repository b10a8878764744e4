import {useEffect, useEffectEvent, useState} from 'react';
import {repairPacks} from '../../../src/redux/packVerification';
import type {TilePack} from '../../../src/tiles/pack';
import {useAppDispatch} from '../../providers/storeHooks';

export interface PackRepair {
  isChecking: boolean;
  /** The packs that were found stale and queued again. */
  staleIds: string[];
}

const CHECKING: PackRepair = {isChecking: true, staleIds: []};

/** Compares `packs` with the disk each time `isSheetOpen` becomes true. */
export function usePackRepair(
  packs: readonly TilePack[],
  isSheetOpen: boolean,
): PackRepair {
  const dispatch = useAppDispatch();
  const [repair, setRepair] = useState(CHECKING);
  const startRepair = useEffectEvent(() =>
    dispatch(repairPacks(packs.map(pack => pack.id))),
  );

  useEffect(() => {
    let isCurrent = true;
    if (isSheetOpen) {
      setRepair(CHECKING);
      void startRepair().then(
        staleIds => isCurrent && setRepair({isChecking: false, staleIds}),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [isSheetOpen]);

  return repair;
}

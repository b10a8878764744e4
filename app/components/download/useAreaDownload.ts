import {useState} from 'react';
import {selectPacks} from '../../../src/redux/packsSlice';
import {isPackUnfinished} from '../../../src/tiles/pack';
import {useAppSelector} from '../../providers/storeHooks';
import {usePackRepair} from './usePackRepair';

/**
 * Verifies every pack on mount. `packs` are the unfinished area packs and the
 * repaired ones; they stay listed after completing, until the next download.
 */
export function useAreaDownload() {
  const allPacks = useAppSelector(selectPacks);
  const repair = usePackRepair(allPacks, true);
  const [shownIds, setShownIds] = useState<string[]>([]);

  const unfinishedIds = allPacks
    .filter(isPackUnfinished)
    .filter(({id, kind}) => kind === 'area' || repair.staleIds.includes(id))
    .map(({id}) => id);
  if (unfinishedIds.some(id => !shownIds.includes(id))) {
    setShownIds(unfinishedIds);
  }

  const packs = allPacks.filter(
    ({id, state}) => shownIds.includes(id) && state !== 'cancelled',
  );
  return {packs, repair};
}

import {isPackQueued, isPackUnfinished} from './pack';
import type {PackFailure, TilePack} from './pack';

/** The combined progress of packs that the user sees as one download. */
export interface PackSummary {
  phase: 'idle' | 'downloading' | 'failed' | 'complete';
  tileCount: number;
  doneCount: number;
  /** Rounded down, so that it is 100 only when every tile is done. */
  percent: number;
  failure: PackFailure;
  availableZoom?: number;
}

function getPhase(packs: readonly TilePack[]): PackSummary['phase'] {
  if (packs.length === 0) {
    return 'idle';
  }
  if (packs.some(isPackQueued)) {
    return 'downloading';
  }
  return packs.some(isPackUnfinished) ? 'failed' : 'complete';
}

export function summarizePacks(packs: readonly TilePack[]): PackSummary {
  const sumField = (field: 'tileCount' | 'doneCount') =>
    packs.reduce((sum, pack) => sum + pack[field], 0);
  const tileCount = sumField('tileCount');
  const doneCount = sumField('doneCount');
  const failures = packs.flatMap(pack => pack.failure ?? []);
  const availableZooms = packs.flatMap(pack => pack.availableZoom ?? []);
  return {
    phase: getPhase(packs),
    tileCount,
    doneCount,
    percent: Math.floor((100 * doneCount) / Math.max(1, tileCount)),
    failure: failures.find(failure => failure !== 'tiles') ?? 'tiles',
    availableZoom:
      availableZooms.length > 0 ? Math.min(...availableZooms) : undefined,
  };
}

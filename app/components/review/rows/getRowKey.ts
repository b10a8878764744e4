import type {CornerRow} from '../../../../src/coordinates';

/** A row from a photo can take over the id of a blank or typed row that it replaces. */
export function getRowKey({id, photoId}: CornerRow): string {
  return `${photoId ?? 'manual'}:${id}`;
}

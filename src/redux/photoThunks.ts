import type {SourcePhoto} from '../capture/sourcePhoto';
import {selectClaims} from './claimsSlice';
import type {AppThunk} from './store';

/**
 * Deletes the files of those `photos` that no record refers to. Never rejects:
 * the record change has already succeeded, and an orphaned file loses no data.
 */
export function deleteUnusedPhotos(photos: SourcePhoto[]): AppThunk {
  return async (_dispatch, getState, {services}) => {
    if (photos.length === 0) {
      return;
    }
    const state = getState();
    const drafts = Object.values({
      ...state.drafts.storedById,
      ...state.drafts.byId,
    });
    const usedPhotos = [
      ...selectClaims(state).flatMap(claim => claim.source?.photos ?? []),
      ...drafts.flatMap(draft => draft.pages),
    ];
    const usedIds = new Set(usedPhotos.map(photo => photo.id));
    await Promise.allSettled(
      photos
        .filter(photo => !usedIds.has(photo.id))
        .map(photo => services.fileStore.deletePath(photo.localPath)),
    );
  };
}

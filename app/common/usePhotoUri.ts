import {useCallback} from 'react';
import type {SourcePhoto} from '../../src/capture/sourcePhoto';
import {useServices} from '../providers/ServicesContext';
import {useQueuedImage} from './useQueuedImage';

export function usePhotoUri({localPath}: SourcePhoto) {
  const {fileStore} = useServices();
  return useQueuedImage(
    useCallback(() => fileStore.getUri(localPath), [fileStore, localPath]),
  );
}

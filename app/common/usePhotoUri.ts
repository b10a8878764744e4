import {useEffect, useState} from 'react';
import type {SourcePhoto} from '../../src/capture/sourcePhoto';
import {useServices} from '../providers/ServicesContext';

/** Returns undefined until the URI has resolved, and if the file is missing. */
export function usePhotoUri({localPath}: SourcePhoto): string | undefined {
  const {fileStore} = useServices();
  const [resolved, setResolved] = useState<{localPath: string; uri: string}>();

  useEffect(() => {
    fileStore.getUri(localPath).then(
      uri => setResolved({localPath, uri}),
      () => setResolved(undefined),
    );
  }, [fileStore, localPath]);

  return resolved?.localPath === localPath ? resolved.uri : undefined;
}

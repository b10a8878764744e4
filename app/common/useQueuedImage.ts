import pLimit from 'p-limit';
import {useCallback, useEffect, useState} from 'react';

/** Each task decodes a whole page, so running them in parallel could exhaust memory. */
const runImageTask = pLimit(1);

/**
 * `uri` is what `createImage` resolves to: undefined meanwhile, and after a
 * failure. `createImage` must be memoized. It is skipped after unmounting.
 */
export function useQueuedImage(createImage: () => Promise<string>) {
  const [result, setResult] = useState<{createImage: unknown; uri?: string}>();

  useEffect(() => {
    let isCurrent = true;
    runImageTask(async () => {
      if (isCurrent) {
        setResult({createImage, uri: await createImage()});
      }
    }).catch(() => setResult({createImage}));
    return () => {
      isCurrent = false;
    };
  }, [createImage]);

  const onError = useCallback(() => setResult({createImage}), [createImage]);
  const isSettled = result?.createImage === createImage;
  return {
    uri: isSettled ? result.uri : undefined,
    hasFailed: isSettled && result.uri === undefined,
    /** For the Image that shows `uri`. */
    onError,
  };
}

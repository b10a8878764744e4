import pLimit from 'p-limit';
import {useEffect, useState} from 'react';

/** Each task decodes a whole page, so running them in parallel could exhaust memory. */
const runImageTask = pLimit(1);

/**
 * Returns the URI that `createImage` resolves to; undefined meanwhile, and if
 * it rejects. `createImage` must be memoized. It is skipped after unmounting.
 */
export function useQueuedImage(
  createImage: () => Promise<string>,
): string | undefined {
  const [result, setResult] = useState<{createImage: unknown; uri: string}>();

  useEffect(() => {
    let isCurrent = true;
    runImageTask(async () => {
      if (isCurrent) {
        setResult({createImage, uri: await createImage()});
      }
    }).catch(() => setResult(undefined));
    return () => {
      isCurrent = false;
    };
  }, [createImage]);

  return result?.createImage === createImage ? result.uri : undefined;
}

import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** Returns a view's last non-empty size, and the `onLayout` handler that measures it. */
export function useLayoutSize() {
  const [size, setSize] = useState<{width: number; height: number} | null>(
    null,
  );
  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const {width, height} = event.nativeEvent.layout;
    if (width > 0 && height > 0) {
      setSize(previous =>
        previous?.width === width && previous.height === height
          ? previous
          : {width, height},
      );
    }
  }, []);
  return {size, onLayout};
}

import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {clamp, useSharedValue} from 'react-native-reanimated';

const MIN_ZOOM = 0.4;
const MAX_ZOOM = 8;

/** `maxOffsetPt` bounds panning at zoom 1, so that the content stays within reach. */
export function usePanZoom(maxOffsetPt: number) {
  const zoom = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function zoomBy(factor: number) {
    'worklet';
    zoom.value = clamp(zoom.value * factor, MIN_ZOOM, MAX_ZOOM);
  }

  const pinch = usePinchGesture({
    onUpdate: ({scaleChange}) => {
      'worklet';
      zoomBy(scaleChange);
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      offsetX.value = clamp(
        offsetX.value + changeX / zoom.value,
        -maxOffsetPt,
        maxOffsetPt,
      );
      offsetY.value = clamp(
        offsetY.value + changeY / zoom.value,
        -maxOffsetPt,
        maxOffsetPt,
      );
    },
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan),
    transformStyle: {
      transform: [{scale: zoom}, {translateX: offsetX}, {translateY: offsetY}],
    },
    zoomBy,
  };
}

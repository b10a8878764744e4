import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {useDebounce} from 'use-debounce';
import {layout} from '../styles/layout';

const DOUBLE_TAP_INTERVAL_MS = 400;

interface Props extends PropsWithChildren {
  /** Changes whenever other buttons replace the current ones. */
  step?: string;
  style?: StyleProp<ViewStyle>;
}

/** Keeps the second tap of a double tap off the button that the first one revealed. */
export function DoubleTapGuard({step, style, children}: Props) {
  const [settledStep] = useDebounce(step, DOUBLE_TAP_INTERVAL_MS);
  return (
    <View
      collapsable={false}
      style={[layout.stack, style, step !== settledStep && layout.inert]}>
      {children}
    </View>
  );
}

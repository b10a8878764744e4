import {Pressable, StyleSheet} from 'react-native';
import type {PressableProps, StyleProp, ViewStyle} from 'react-native';
import {MIN_TOUCH_SIZE, opacities} from '../styles/theme';

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the minimum touch size and pressed and disabled states. */
export function Touchable({style, role = 'button', ...pressableProps}: Props) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      style={({pressed}) => [
        styles.base,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: {minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE},
  pressed: {opacity: opacities.pressed},
  disabled: {opacity: opacities.disabled},
});

import {AccessibilityInfo, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type {ToastConfig} from 'react-native-toast-message';
import {colors, radii, shadows, spacing} from '../styles/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Row} from './Row';

const VISIBILITY_MS = {success: 2500, error: 6000};
/** Clears the tab bar and a screen's bottom button. */
const BOTTOM_OFFSET = 80;

export function showToast(
  type: keyof typeof VISIBILITY_MS,
  message: string,
): void {
  Toast.show({type, text1: message, visibilityTime: VISIBILITY_MS[type]});
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastMessage({icon, message}: {icon: IconName; message?: string}) {
  return (
    <Row style={styles.toast}>
      <Icon name={icon} color="inverseText" />
      <AppText variant="label" color="inverseText">
        {message}
      </AppText>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({text1, isVisible}) =>
    isVisible && <ToastMessage icon="checkmark-circle" message={text1} />,
  error: ({text1, isVisible}) =>
    isVisible && <ToastMessage icon="alert-circle" message={text1} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
});

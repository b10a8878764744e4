import {useState} from 'react';
import type {PropsWithChildren, ReactNode} from 'react';
import {Keyboard, Platform, ScrollView, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout} from '../styles/layout';
import {colors, radii, spacing} from '../styles/theme';
import {DoubleTapGuard} from './DoubleTapGuard';
import {SheetHeader} from './SheetHeader';

/** Keeps the sheet moving while JavaScript is busy reading or parsing. */
const HAS_NATIVE_DRIVER = Platform.OS !== 'web';

interface Props extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** iOS cannot present another modal or a picker before this has been called. */
  onHidden?: () => void;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  /** Changes whenever other buttons replace those in `footer`. */
  footerStep?: string;
  /** A virtualized list, shown beneath `children`. It cannot be nested in them. */
  list?: ReactNode;
}

/** A modal bottom sheet. Toasts draw beneath it, so show errors in its content. */
export function Sheet({
  isVisible,
  title,
  onClose,
  onHidden,
  footer,
  footerStep,
  list,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  // While the sheet slides, the second tap of a double tap would hit its backdrop or a button.
  const [isSliding, setIsSliding] = useState(true);

  function handleSlideStart() {
    setIsSliding(true);
    Keyboard.dismiss();
  }

  return (
    <Modal
      isVisible={isVisible}
      aria-label={title}
      useNativeDriver={HAS_NATIVE_DRIVER}
      backdropOpacity={0.45}
      backdropTransitionOutTiming={1}
      onBackdropPress={() => !isSliding && onClose()}
      onBackButtonPress={onClose}
      onModalWillShow={handleSlideStart}
      onModalShow={() => setIsSliding(false)}
      onModalWillHide={handleSlideStart}
      onModalHide={onHidden}
      style={styles.modal}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, {paddingTop: insets.top + spacing.lg}]}>
        <View
          collapsable={false}
          style={[
            styles.sheet,
            {paddingBottom: insets.bottom + spacing.lg},
            isSliding && layout.inert,
          ]}>
          <SheetHeader title={title} onClose={onClose} style={styles.header} />
          <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            style={list !== undefined && styles.listHeader}
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {list}
          {footer && (
            <DoubleTapGuard step={footerStep} style={styles.footer}>
              {footer}
            </DoubleTapGuard>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: {margin: 0},
  container: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {padding: spacing.sm, paddingLeft: spacing.lg},
  content: {gap: spacing.md, paddingHorizontal: spacing.lg},
  listHeader: {flexShrink: 0},
  footer: {paddingTop: spacing.lg, paddingHorizontal: spacing.lg},
});

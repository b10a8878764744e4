import type {PropsWithChildren, ReactNode} from 'react';
import {Platform, ScrollView, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, spacing} from '../styles/theme';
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
  list,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      isVisible={isVisible}
      aria-label={title}
      useNativeDriver={HAS_NATIVE_DRIVER}
      backdropOpacity={0.45}
      backdropTransitionOutTiming={1}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
      style={styles.modal}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, {paddingTop: insets.top + spacing.lg}]}>
        <View
          style={[styles.sheet, {paddingBottom: insets.bottom + spacing.lg}]}>
          <SheetHeader title={title} onClose={onClose} style={styles.header} />
          <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            style={list !== undefined && styles.listHeader}
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {list}
          {footer && <View style={styles.footer}>{footer}</View>}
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
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
});

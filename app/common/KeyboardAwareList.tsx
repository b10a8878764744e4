import type {Ref} from 'react';
import {FlatList} from 'react-native';
import type {FlatListProps, ScrollViewProps} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {layout} from '../styles/layout';
import {spacing} from '../styles/theme';

interface Props<Item> extends FlatListProps<Item> {
  /** The space to keep between the caret and the keyboard, in points. */
  keyboardGap?: number;
  ref?: Ref<FlatList<Item>>;
}

/** A virtualized list that scrolls its focused input above the keyboard. */
export function KeyboardAwareList<Item>({
  keyboardGap = spacing.xl,
  ...listProps
}: Props<Item>) {
  const renderScrollView = (props: ScrollViewProps) => (
    <KeyboardAwareScrollView {...props} bottomOffset={keyboardGap} />
  );
  return (
    <FlatList
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      // Android otherwise detaches a focused input near the edge of the list.
      removeClippedSubviews={false}
      contentContainerStyle={layout.scrollContent}
      renderScrollComponent={renderScrollView}
      {...listProps}
    />
  );
}

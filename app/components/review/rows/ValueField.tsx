import {useImperativeHandle, useRef, useState} from 'react';
import type {ComponentProps, Ref} from 'react';
import {Platform, StyleSheet, useWindowDimensions} from 'react-native';
import type {TextInput} from 'react-native';
import {TextField} from '../../../common/TextField';

/** Both layouts show digits at once and still offer the hemisphere letters. */
const KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
} as const);

/** Fits a DMS value. With larger text the two fields stack, so that no digit is hidden. */
const MIN_WIDTH_PT = 130;

export interface ValueFieldHandle {
  focus(): void;
  insertText(text: string): void;
}

interface Props extends Pick<
  ComponentProps<typeof TextField>,
  'label' | 'autoFocus' | 'onFocus' | 'onSubmitEditing'
> {
  value: string;
  onChange: (value: string) => void;
  ref: Ref<ValueFieldHandle>;
}

/** A coordinate field that can have text inserted at its caret. */
export function ValueField({value, onChange, ref, ...fieldProps}: Props) {
  const {fontScale} = useWindowDimensions();
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef({start: value.length, end: value.length});
  // Set only after an insertion: a permanently controlled selection fights the keyboard.
  const [caret, setCaret] = useState<{start: number; end: number}>();

  function changeValue(text: string) {
    setCaret(undefined);
    onChange(text);
  }

  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current?.focus(),
    insertText(text) {
      const {start, end} = selectionRef.current;
      inputRef.current?.focus();
      onChange(value.slice(0, start) + text + value.slice(end));
      selectionRef.current = {
        start: start + text.length,
        end: start + text.length,
      };
      setCaret(selectionRef.current);
    },
  }));

  return (
    <TextField
      {...fieldProps}
      ref={inputRef}
      value={value}
      onChangeText={changeValue}
      selection={caret}
      onSelectionChange={({nativeEvent: {selection}}) => {
        selectionRef.current = selection;
        setCaret(undefined);
      }}
      keyboardType={KEYBOARD_TYPE}
      autoCapitalize="characters"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      containerStyle={[styles.field, {flexBasis: MIN_WIDTH_PT * fontScale}]}
    />
  );
}

const styles = StyleSheet.create({
  field: {flexGrow: 1, flexShrink: 1},
});

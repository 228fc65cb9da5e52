import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { clock } from './clock.ts';
import { STRAY_AFTER_MS, type KeyboardReaderProps } from './reader-contract.ts';

const TEND_EVERY_MS = 250;

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});

/** Takes what a barcode or RFID reader types, through an unseen field that holds the focus. */
export function KeyboardReader({ onCode }: KeyboardReaderProps): ReactNode {
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const typed = useRef({ text: '', atMs: 0 });

  useEffect(() => {
    const timer = setInterval(() => {
      const { text, atMs } = typed.current;
      if (text !== '' && clock.elapsedMs() - atMs > STRAY_AFTER_MS) {
        typed.current.text = '';
        input.current?.clear();
      }
      // A field that somebody is typing in keeps the focus.
      if (!TextInput.State.currentlyFocusedInput()) input.current?.focus();
    }, TEND_EVERY_MS);
    return () => {
      clearInterval(timer);
    };
  }, []);

  function finish(): void {
    const code = typed.current.text.trim();
    typed.current.text = '';
    input.current?.clear();
    if (code !== '') onCode(code);
  }

  return (
    <TextInput
      ref={input}
      testID="keyboard-reader"
      style={styles.unseen}
      aria-hidden
      autoFocus
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      caretHidden
      submitBehavior="submit"
      onChangeText={(text) => {
        typed.current = { text, atMs: clock.elapsedMs() };
        if (text.endsWith('\t')) finish();
      }}
      onSubmitEditing={finish}
      // Where Tab is not typed into the field, it moves the focus on.
      onBlur={finish}
    />
  );
}

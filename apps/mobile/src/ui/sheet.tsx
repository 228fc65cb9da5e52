import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { XIcon } from './icons.ts';
import { Column, Row } from './stack.tsx';
import { IconTap } from './tap.tsx';
import { Text } from './text.tsx';
import { colours, COLUMN_WIDTH, radius, space } from './theme.ts';

/** A little over Android's time-out for a double tap. */
const DOUBLE_TAP_MS = 350;

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colours.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    flexShrink: 1,
    backgroundColor: colours.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  head: { paddingLeft: space.l, paddingRight: space.xs, paddingVertical: space.xs },
  body: { paddingHorizontal: space.m, gap: space.s },
  actions: { padding: space.m },
});

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** They stay in reach while the rest scrolls. */
  actions?: ReactNode;
}

/** They come up under the thumb, so the second half of a double tap must not answer for it. */
function SheetActions({ children }: { children: ReactNode }): ReactNode {
  const [isNew, setIsNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Column style={styles.actions}>
      {children}
      {isNew && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </Column>
  );
}

/** A question or a small form over the screen. It comes at once, because people are waiting. */
export function Sheet({ title, onClose, children, actions }: Props): ReactNode {
  const { t } = useLingui();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: top }]}>
        <Column gap="none" style={[styles.sheet, { paddingBottom: bottom }]}>
          <Row style={styles.head}>
            <Text role="heading" variant="title" fill>
              {title}
            </Text>
            <IconTap icon={XIcon} label={t`Close`} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
          <SheetActions>{actions}</SheetActions>
        </Column>
      </KeyboardAvoidingView>
    </Modal>
  );
}

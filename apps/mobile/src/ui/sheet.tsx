import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { XIcon } from './icons.ts';
import { Column, Row } from './stack.tsx';
import { IconTap } from './tap.tsx';
import { Text } from './text.tsx';
import { colours, COLUMN_WIDTH, radius, space } from './theme.ts';

/** Android's time-out for a double tap. */
const DOUBLE_TAP_MS = 300;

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
  /** Names what it asks at present, if it goes on from one question to another. */
  step?: string;
}

/** A sheet comes up under the thumb, so this covers it until the second half of a double tap has passed. */
function DoubleTapShield(): ReactNode {
  const [isNew, setIsNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isNew && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

/** A question or a small form over the screen. It comes at once, because people are waiting. */
export function Sheet({ title, onClose, children, actions, step }: Props): ReactNode {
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
          <Column style={styles.actions}>{actions}</Column>
          <DoubleTapShield key={step} />
        </Column>
      </KeyboardAvoidingView>
    </Modal>
  );
}

import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Column } from './stack.tsx';
import { colours, space } from './theme.ts';

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colours.card },
  page: { flex: 1, backgroundColor: colours.page },
  content: { padding: space.m, gap: space.m, flexGrow: 1 },
  list: { padding: space.m },
  listHead: { paddingBottom: space.s },
  actions: { paddingHorizontal: space.m, paddingBottom: space.m, paddingTop: space.xs },
});

/** Keeps a screen clear of the system's bars and keyboard. */
export function Frame({ children }: { children: ReactNode }): ReactNode {
  return (
    <SafeAreaView style={styles.frame}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        {children}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

/** The part of a screen that scrolls. */
export function Body({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

interface ListProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'getItemType'
> {
  head?: ReactNode;
  empty: ReactNode;
}

/** The same for a list that can be long, of which only what is in view is drawn. */
export function ListBody<Item>({ head, empty, ...list }: ListProps<Item>): ReactNode {
  return (
    <View style={styles.page}>
      <FlashList
        {...list}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={head ? <Column style={styles.listHead}>{head}</Column> : null}
        ListEmptyComponent={<>{empty}</>}
      />
    </View>
  );
}

/** The screen's actions, at the bottom where the thumb is. */
export function Actions({ children }: { children: ReactNode }): ReactNode {
  return <Column style={styles.actions}>{children}</Column>;
}

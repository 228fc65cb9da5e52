import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Row, Rule } from './stack.tsx';
import { Text } from './text.tsx';

const styles = StyleSheet.create({
  fact: { alignItems: 'flex-start', justifyContent: 'space-between' },
  label: { flexShrink: 1, minWidth: '35%' },
  value: { flexShrink: 1, textAlign: 'right' },
});

/** A card of labels and values. One with no value is left out. */
export function Facts({ facts }: { facts: [label: string, value: string | null][] }): ReactNode {
  return (
    <Card>
      {facts
        .filter(([, value]) => value !== null)
        .map(([label, value], index) => (
          <Fragment key={label}>
            {index > 0 && <Rule />}
            <Row gap="m" style={styles.fact}>
              <Text muted style={styles.label}>
                {label}
              </Text>
              <Text variant="strong" style={styles.value}>
                {value}
              </Text>
            </Row>
          </Fragment>
        ))}
    </Card>
  );
}

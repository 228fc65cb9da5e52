import type { Picker } from '@harvest/field';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSnapshot, useWorkspace } from '@/engine/hooks.ts';
import { CircleAlertIcon, UserRoundIcon, XIcon } from '@/ui/icons.ts';
import { Card, Column, Row } from '@/ui/stack.tsx';
import { IconTap } from '@/ui/tap.tsx';
import { Text } from '@/ui/text.tsx';
import { colours, space, tones } from '@/ui/theme.ts';

import { useFormat } from '../wording/use-format.ts';

/** A longer name than this would not fit one line in the largest type. */
const SHORT_NAME_LENGTH = 18;

const REFUSALS = {
  not_found: msg`Worker not found`,
  inactive: msg`Worker inactive`,
  lapsed: msg`No bag was saved`,
};

const styles = StyleSheet.create({
  card: { minHeight: 66, paddingVertical: 6, paddingRight: 0, justifyContent: 'center' },
  refused: { backgroundColor: tones.bad.tint, borderColor: tones.bad.colour },
  nobody: {
    borderStyle: 'dashed',
    borderColor: tones.plain.fill,
    backgroundColor: 'transparent',
    paddingRight: space.m,
  },
});

/** A worker's name, as large as it fits. */
export function LargeName({ name, colour }: { name: string; colour?: string }): ReactNode {
  return (
    <Text
      variant={name.length > SHORT_NAME_LENGTH ? 'heading' : 'name'}
      colour={colour}
      numberOfLines={2}
    >
      {name}
    </Text>
  );
}

function Standing({ workerNumber }: { workerNumber: string }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const standing = useSnapshot(useWorkspace().recording.standing);
  const total = format.kg(standing?.total.grams ?? 0);
  return (
    <Text variant="small" muted numberOfLines={2}>
      {[workerNumber, standing?.team?.name ?? t`No team`, t`${total} kg today`].join(' · ')}
    </Text>
  );
}

/** Who is at the scale, or why the tag or number will not do. */
export function PickerCard({ picker }: { picker: Picker | null }): ReactNode {
  const { t } = useLingui();
  const { recording } = useWorkspace();
  if (picker === null || picker.kind === 'several') {
    return (
      <Card style={[styles.card, styles.nobody]}>
        <Row gap="m">
          <UserRoundIcon size={26} color={colours.muted} />
          <Text variant="heading" muted fill>{t`Next picker`}</Text>
        </Row>
      </Card>
    );
  }
  const isRefused = picker.kind !== 'worker';
  return (
    <Card style={[styles.card, isRefused && styles.refused]}>
      <Row gap="xs">
        {isRefused && <CircleAlertIcon size={28} color={tones.bad.colour} />}
        {isRefused ? (
          <Column role="alert" gap="none" fill>
            <Text variant="title" colour={tones.bad.colour}>
              {t(REFUSALS[picker.kind])}
            </Text>
            <Text variant="small" numberOfLines={1}>
              {picker.kind === 'not_found'
                ? picker.code
                : `${picker.worker.workerNumber} · ${picker.worker.name}`}
            </Text>
          </Column>
        ) : (
          <Column aria-live="polite" gap="none" fill>
            <LargeName name={picker.worker.name} />
            <Standing workerNumber={picker.worker.workerNumber} />
          </Column>
        )}
        <IconTap
          icon={XIcon}
          label={t`Clear the picker`}
          colour={colours.muted}
          onPress={recording.clear}
        />
      </Row>
    </Card>
  );
}

import { farmTime } from '@harvest/domain';
import type { BagView } from '@harvest/field';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useWorkspace } from '@/engine/hooks.ts';
import { ArrowRightLeftIcon, BanIcon, CheckIcon, CircleAlertIcon } from '@/ui/icons.ts';
import { CloudUploadIcon, InboxIcon } from '@/ui/icons.ts';
import { Pill } from '@/ui/pill.tsx';
import { Column, Row } from '@/ui/stack.tsx';
import { Text } from '@/ui/text.tsx';
import { tones } from '@/ui/theme.ts';

import { bagProblemWords } from '../wording/bag-problems.ts';
import { useFormat } from '../wording/use-format.ts';

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });

function BagState({ view: { standing, syncState } }: { view: BagView }): ReactNode {
  const { t } = useLingui();
  if (syncState === 'failed') return <Pill tone="bad" icon={CircleAlertIcon} label={t`Failed`} />;
  if (standing === 'voided') return <Pill tone="plain" icon={BanIcon} label={t`Voided`} />;
  if (standing === 'moved') return <Pill tone="plain" icon={ArrowRightLeftIcon} label={t`Moved`} />;
  if (standing === 'dismissed') return <Pill tone="plain" icon={BanIcon} label={t`Dismissed`} />;
  if (standing === 'with_office')
    return <Pill tone="waiting" icon={InboxIcon} label={t`With the office`} />;
  if (syncState === 'pending')
    return <Pill tone="waiting" icon={CloudUploadIcon} label={t`Pending`} />;
  return <Pill tone="good" icon={CheckIcon} label={t`Uploaded`} />;
}

/** One bag in a list: whose it is, what it weighs, and where it stands. */
export function BagLine({ view, place }: { view: BagView; place?: string }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { timeZone } = useWorkspace().organisation;
  const { bag, worker, standing, problem } = view;
  const isStruck = standing !== 'counted' && standing !== 'with_office';
  const number = view.binNumber ?? '?';
  const notes = [farmTime(bag.recordedAtMs, timeZone), place ?? t`Bin ${number}`];
  if (bag.source === 'manual') notes.push(t`Typed by hand`);
  return (
    <Column gap="xs">
      <Row>
        <Text variant="strong" fill>
          {worker?.name ?? t`Unknown worker`}
        </Text>
        <Text variant="heading" digits muted={isStruck} style={isStruck && styles.struck}>
          {`${format.kg(bag.weightGrams)} kg`}
        </Text>
      </Row>
      <Row>
        <Text variant="small" muted fill>
          {notes.join(' · ')}
        </Text>
        <BagState view={view} />
      </Row>
      {problem !== null && (
        <Text variant="label" colour={tones.bad.colour}>
          {t(bagProblemWords(problem))}
        </Text>
      )}
    </Column>
  );
}

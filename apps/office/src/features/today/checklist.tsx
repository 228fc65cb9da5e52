import type { Who } from '@harvest/domain/office';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Group, Text } from '@mantine/core';
import { Circle, CircleCheck } from 'lucide-react';
import type { ReactNode } from 'react';

import { useMay, useWho } from '../../api/hooks.ts';
import { tones } from '../../theme.ts';
import { Panel, To } from '../../ui/page.tsx';

const STEPS: { done: keyof Who['progress']; path: string; label: MessageDescriptor }[] = [
  {
    done: 'workers',
    path: '/workers/import',
    label: msg`Import your workers, and print their tags`,
  },
  { done: 'blocks', path: '/blocks', label: msg`Add a block` },
  { done: 'supervisors', path: '/accounts', label: msg`Give a supervisor an account` },
  { done: 'instructions', path: '/instructions', label: msg`Add the first instruction` },
  { done: 'phones', path: '/phones', label: msg`Check it out on a phone` },
];

/** Leads a new farm's administrator to the first bag, and goes once a phone has checked out. */
export function Checklist(): ReactNode {
  const { t } = useLingui();
  const { progress } = useWho();
  if (!useMay('org.admin') || progress.phones) return null;
  return (
    <Panel title={t`Five steps to the first bag`}>
      {STEPS.map(({ done, path, label }) => (
        <Group key={path} gap="sm" wrap="nowrap">
          {progress[done] ? (
            <CircleCheck role="img" aria-label={t`Done`} color={tones.good.colour} />
          ) : (
            <Circle color={tones.plain.fill} />
          )}
          <Text c="dimmed">
            <To path={!progress[done] && path}>{t(label)}</To>
          </Text>
        </Group>
      ))}
    </Panel>
  );
}

import { formatWholeKg } from '@harvest/domain';
import type { BinRefusal, BinView } from '@harvest/field';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDay, useSnapshot, useWhileShown, useWorkspace } from '@/engine/hooks.ts';
import { useAction } from '@/engine/use-action.ts';
import { Bar } from '@/ui/bar.tsx';
import { Button } from '@/ui/button.tsx';
import { Empty } from '@/ui/empty.tsx';
import { PackageCheckIcon, PackageIcon, TriangleAlertIcon } from '@/ui/icons.ts';
import { Notice } from '@/ui/notice.tsx';
import { Actions, ListBody } from '@/ui/page.tsx';
import { Pill } from '@/ui/pill.tsx';
import { Card, Row } from '@/ui/stack.tsx';
import { Text } from '@/ui/text.tsx';
import { space, tones } from '@/ui/theme.ts';

import { Fetching, useIsUnfetched } from '../day/first-fetch.tsx';
import { useWords } from '../wording/failures.ts';
import { useFormat } from '../wording/use-format.ts';
import { BIN_REFUSALS, BinActions, BinNumberSheet } from './bin-actions.tsx';

const styles = StyleSheet.create({
  card: { marginBottom: space.s },
  current: { borderWidth: 2, borderColor: tones.good.colour },
});

function BinState({ bin }: { bin: BinView }): ReactNode {
  const { t } = useLingui();
  if (bin.status === 'full') return <Pill tone="plain" icon={PackageCheckIcon} label={t`Full`} />;
  if (bin.isAtCapacity)
    return <Pill tone="waiting" icon={TriangleAlertIcon} label={t`At capacity`} />;
  return <Pill tone="good" icon={PackageIcon} label={t`Filling`} />;
}

function BinCard({ bin, onFill }: { bin: BinView; onFill: (() => unknown) | null }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { binNumber: number, bags, isCurrent } = bin;
  const fillingTone = bin.isAtCapacity ? 'waiting' : 'good';
  return (
    <Card
      role="group"
      aria-label={t`Bin ${number}`}
      style={[styles.card, isCurrent && styles.current]}
    >
      <Row>
        <Text variant="title" fill>{t`Bin ${number}`}</Text>
        <BinState bin={bin} />
      </Row>
      <Bar
        tone={bin.status === 'full' ? 'plain' : fillingTone}
        fraction={bin.filledGrams / bin.capacityGrams}
      />
      <Row>
        <Text muted fill>
          <Text variant="strong">{formatWholeKg(bin.filledGrams)}</Text>
          {` / ${format.roundKg(bin.capacityGrams)} kg`}
        </Text>
        <Text muted>{t`${plural(bags, { one: '# bag', other: '# bags' })}`}</Text>
      </Row>
      {onFill && (
        <Button
          label={t`Fill this bin instead`}
          name={t`Fill bin ${number} instead`}
          onPress={onFill}
        />
      )}
    </Card>
  );
}

/** Every bin of the instruction, from every phone. */
export function BinsScreen(): ReactNode {
  const { t } = useLingui();
  const { bins, instructions } = useWorkspace();
  const { isRecording } = useDay();
  const all = useSnapshot(bins.all);
  const { run, refusal } = useAction<BinRefusal>();
  const [isScanning, setIsScanning] = useState(false);
  const refusalText = useWords(BIN_REFUSALS, refusal);
  useWhileShown(instructions.watchActive);
  if (useIsUnfetched()) return <Fetching />;
  const fillerOf = (bin: BinView): (() => unknown) | null =>
    isRecording && bin.status === 'filling' && !bin.isCurrent
      ? () => run(() => bins.fill(bin.id))
      : null;
  return (
    <>
      <ListBody
        data={all}
        keyExtractor={(bin) => bin.id}
        renderItem={({ item }) => <BinCard bin={item} onFill={fillerOf(item)} />}
        empty={
          <Empty
            icon={PackageIcon}
            title={t`No bins yet`}
            advice={
              isRecording
                ? t`Open a bin, and then record bags into it.`
                : t`Bins appear here once a supervisor opens one.`
            }
          />
        }
      />
      {isRecording && (
        <Actions>
          <Notice slim tone="bad" text={refusalText} />
          <BinActions onScan={() => setIsScanning(true)} />
        </Actions>
      )}
      {isScanning && <BinNumberSheet onClose={() => setIsScanning(false)} />}
    </>
  );
}

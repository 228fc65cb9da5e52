import { bagFileSchema } from '@harvest/domain';
import { officeRoutes, type Oddness } from '@harvest/domain/office';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Button, FileButton, Title } from '@mantine/core';
import { Upload } from 'lucide-react';
import { useRef, type ReactNode } from 'react';

import { call, Refused } from '../../api/client.ts';
import { useRead } from '../../api/hooks.ts';
import { DateChooser, useDate } from '../../ui/dates.tsx';
import { ReasonDialog, useDialog, type Closable } from '../../ui/dialogs.tsx';
import { Empty, Loaded, Notice, Page, Panel } from '../../ui/page.tsx';
import { Disputes, HeldRollCallPanel } from '../hours/roll-call-review.tsx';
import { BagTable } from '../instructions/bag-table.tsx';
import { MattersPanel } from './matters-panel.tsx';

function BagFileDialog({ chosen, onClose }: Closable & { chosen: File }): ReactNode {
  const { t } = useLingui();
  const { name } = chosen;
  async function send({ reason }: { reason: string }): Promise<string> {
    const file = bagFileSchema.safeParse(await new Response(chosen).json().catch(() => null)).data;
    if (file === undefined) throw new Refused('unreadable_file');
    const { held, known } = await call(officeRoutes.takeBagFile, { body: { file, reason } });
    return t`Bags that now wait here: ${held}. Bags that the server already had: ${known}.`;
  }
  const text = t`The bags in ${name} that the server lacks will wait here for a decision. None is counted twice.`;
  return (
    <ReasonDialog
      title={t`Take in a phone's file`}
      text={text}
      submitLabel={t`Take it in`}
      onClose={onClose}
      send={send}
    />
  );
}

function Oddities({
  manual,
  twoPhones,
  afterPaper,
  disputes,
  repeatedBins,
  wrongClocks,
}: Oddness): ReactNode {
  const { t } = useLingui();
  if (
    [manual, twoPhones, afterPaper, disputes, repeatedBins, wrongClocks].every(
      (list) => list.length === 0,
    )
  )
    return <Empty>{t`Nothing on this date looks odd.`}</Empty>;
  const pairedBags = [...new Map(twoPhones.flat().map((bag) => [bag.id, bag])).values()];
  return (
    <>
      {afterPaper.length > 0 && (
        <Notice tone="bad">{t`A phone brought these bags after their workers' bags were entered from paper. Both count. Void any that are the same.`}</Notice>
      )}
      {afterPaper.length > 0 && <BagTable bags={afterPaper} empty="" />}
      {wrongClocks.map(({ supervisorName: name, blockName: block, bags }, index) => (
        <Notice
          key={index}
          tone="waiting"
        >{t`The clock on the phone of ${name} is wrong: ${plural(bags, { one: '# bag', other: '# bags' })} in ${block} with an impossible time. They count as usual.`}</Notice>
      ))}
      {repeatedBins.map(({ binNumber, count }, index) => (
        <Notice
          key={index}
          tone="waiting"
        >{t`${count} different bins have the number ${binNumber}.`}</Notice>
      ))}
      {disputes.length > 0 && <Disputes disputes={disputes} />}
      {pairedBags.length > 0 && (
        <Title order={3} fz={15}>{t`One worker on two phones within 20 seconds`}</Title>
      )}
      {pairedBags.length > 0 && <BagTable bags={pairedBags} empty="" />}
      {manual.length > 0 && <Title order={3} fz={15}>{t`Weights that were typed by hand`}</Title>}
      {manual.length > 0 && <BagTable bags={manual} empty="" />}
    </>
  );
}

/** What the office has to decide, and what deserves a look. */
export function ReviewPage(): ReactNode {
  const { t } = useLingui();
  const [date] = useDate();
  const [dialog, open] = useDialog();
  const resetChooser = useRef<() => void>(null);
  function choose(chosen: File | null): void {
    if (chosen !== null) open((onClose) => <BagFileDialog chosen={chosen} onClose={onClose} />)();
    resetChooser.current?.();
  }
  const chooser = (
    <FileButton resetRef={resetChooser} accept=".json" onChange={choose}>
      {(props) => (
        <Button
          {...props}
          variant="default"
          leftSection={<Upload size={18} />}
        >{t`Take in a phone's file`}</Button>
      )}
    </FileButton>
  );
  return (
    <Page title={t`Review`} actions={chooser}>
      <Loaded query={useRead(officeRoutes.listMatters, {}, 'live')}>
        {({ rollCalls, ...waiting }) => (
          <>
            {(waiting.total > 0 || rollCalls.length === 0) && <MattersPanel {...waiting} />}
            {rollCalls.map((held) => (
              <HeldRollCallPanel key={held.instructionId} {...held} />
            ))}
          </>
        )}
      </Loaded>
      <Panel title={t`Worth a look`} actions={<DateChooser />}>
        <Loaded query={useRead(officeRoutes.listOddness, { query: { date } })}>
          {(oddness) => <Oddities {...oddness} />}
        </Loaded>
      </Panel>
      {dialog}
    </Page>
  );
}

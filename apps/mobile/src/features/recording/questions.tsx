import type { Doubt, UndoRefusal } from '@harvest/field';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { useDay, useSnapshot, useWorkspace } from '@/engine/hooks.ts';
import { Button } from '@/ui/button.tsx';
import { Notice } from '@/ui/notice.tsx';
import { Sheet } from '@/ui/sheet.tsx';
import { Card } from '@/ui/stack.tsx';

import { FAILURES, useWords } from '../wording/failures.ts';
import { useFormat } from '../wording/use-format.ts';
import { BigWeight } from './big-weight.tsx';
import { LargeName } from './picker-card.tsx';

const UNDO_REFUSALS = {
  storage_failed: FAILURES.storage_failed,
  too_late: msg`It is too late to undo. The bag is listed under Bags.`,
};

function DoubtNotice({ doubt }: { doubt: Doubt }): ReactNode {
  const { t } = useLingui();
  const { instruction } = useDay();
  const [block, date] = [instruction.blockName, useFormat().date(instruction.date)];
  if (doubt.kind === 'other_date') {
    return (
      <Notice
        tone="waiting"
        text={t`This is the instruction for ${block} on ${date}, which is not today.`}
      />
    );
  }
  if (doubt.kind === 'not_emptied') {
    return (
      <Notice
        tone="waiting"
        text={t`The scale has not been emptied since the last bag. If it is dirty, zero it.`}
      />
    );
  }
  const { secondsAgo } = doubt;
  const text = t`${plural(secondsAgo, { 0: 'A bag was saved for this picker just now.', one: 'A bag was saved for this picker # second ago.', other: 'A bag was saved for this picker # seconds ago.' })}`;
  return <Notice tone="waiting" text={text} />;
}

/** What the app will not decide by itself: whose bag it is, and whether a doubtful one is real. */
export function Questions(): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { recording } = useWorkspace();
  const stage = useSnapshot(recording.stage);
  const picker = useSnapshot(recording.picker);
  if (stage.stage === 'asking') {
    return (
      <Sheet
        title={t`Save this bag?`}
        onClose={recording.clear}
        actions={
          <>
            <Button label={t`Do not save`} onPress={recording.clear} />
            <Button main label={t`Yes, save it`} onPress={recording.confirm} />
          </>
        }
      >
        <Card gap="none">
          <LargeName name={stage.draft.worker.name} />
          <BigWeight kg={format.kg(stage.draft.bag.weightGrams)} size={44} />
        </Card>
        {stage.doubts.map((doubt) => (
          <DoubtNotice key={doubt.kind} doubt={doubt} />
        ))}
      </Sheet>
    );
  }
  if (picker?.kind !== 'several') return null;
  return (
    <Sheet
      title={t`Whose bag is this?`}
      onClose={recording.clear}
      actions={<Button label={t`Nobody's, start again`} onPress={recording.clear} />}
    >
      {picker.candidates.map(({ worker }) => (
        <Button
          key={worker.id}
          main
          label={`${worker.name} · ${worker.workerNumber}`}
          onPress={() => {
            recording.choose(worker.id);
          }}
        />
      ))}
    </Sheet>
  );
}

/** Makes sure that the supervisor knows that a bag which they meant to undo still counts. */
export function UndoRefused({
  refusal,
  onClose,
}: {
  refusal: Exclude<UndoRefusal, 'too_soon'>;
  onClose: () => void;
}): ReactNode {
  const { t } = useLingui();
  return (
    <Sheet
      title={t`The bag still counts`}
      onClose={onClose}
      actions={<Button main label={t`Carry on`} onPress={onClose} />}
    >
      <Notice tone="bad" text={useWords(UNDO_REFUSALS, refusal)} />
    </Sheet>
  );
}

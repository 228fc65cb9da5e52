import type { Result, Worker } from '@harvest/domain';
import type { BagView, CorrectionRefusal } from '@harvest/field';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';

import { useDay, useWorkspace } from '@/engine/hooks.ts';
import { useAction } from '@/engine/use-action.ts';
import { Button } from '@/ui/button.tsx';
import { ArrowRightLeftIcon, BanIcon } from '@/ui/icons.ts';
import { Notice } from '@/ui/notice.tsx';
import { Sheet } from '@/ui/sheet.tsx';
import { Card } from '@/ui/stack.tsx';
import { Text } from '@/ui/text.tsx';

import { FAILURES, useWords } from '../wording/failures.ts';
import { BagLine } from './bag-line.tsx';
import { WorkerSearch } from './worker-search.tsx';

const MAX_SUGGESTIONS = 5;

const REFUSALS: Record<CorrectionRefusal, MessageDescriptor> = {
  storage_failed: FAILURES.storage_failed,
  not_permitted: FAILURES.forbidden,
  not_correctable: msg`This bag can no longer be changed on the phone. Ask the office.`,
  same_worker: msg`The bag is already this worker's.`,
  not_found: msg`Worker not found`,
  inactive: msg`Worker inactive`,
};

type Step = 'choose' | 'void' | 'search' | { moveTo: Worker };

function WorkerChoice({
  exceptId,
  onChoose,
}: {
  exceptId: string;
  onChoose: (worker: Worker) => void;
}): ReactNode {
  const { t } = useLingui();
  const { roster } = useDay();
  const [text, setText] = useState('');
  const found = roster.search(text).filter((worker) => worker.active && worker.id !== exceptId);
  return (
    <>
      <WorkerSearch text={text} onChange={setText} />
      {text.trim() !== '' && found.length === 0 && <Text muted>{t`Worker not found`}</Text>}
      {found.slice(0, MAX_SUGGESTIONS).map((worker) => (
        <Button
          key={worker.id}
          label={`${worker.name} · ${worker.workerNumber}`}
          onPress={() => {
            onChoose(worker);
          }}
        />
      ))}
    </>
  );
}

/** Voids a bag, or moves it to the right worker. Each takes a second, deliberate tap. */
export function CorrectionSheet({
  view,
  onClose,
}: {
  view: BagView;
  onClose: () => void;
}): ReactNode {
  const { t } = useLingui();
  const { ownBags } = useWorkspace();
  const [step, setStep] = useState<Step>('choose');
  const { run, isBusy, refusal } = useAction<CorrectionRefusal>();
  const bagId = view.bag.id;
  const goTo = (next: Step) => (): void => {
    setStep(next);
  };
  const finish = (correct: () => Promise<Result<void, CorrectionRefusal>>) => async () => {
    if (await run(correct)) onClose();
  };

  function actionsOf(): ReactNode {
    if (step === 'search') return null;
    if (step === 'choose') {
      return (
        <>
          <Button
            icon={ArrowRightLeftIcon}
            label={t`Move to another worker`}
            onPress={goTo('search')}
          />
          <Button look="danger" icon={BanIcon} label={t`Void this bag`} onPress={goTo('void')} />
        </>
      );
    }
    if (step === 'void') {
      return (
        <>
          <Button
            look="danger"
            label={t`Yes, void it`}
            busy={isBusy}
            onPress={finish(() => ownBags.voidBag(bagId))}
          />
          <Button label={t`Keep it`} onPress={onClose} />
        </>
      );
    }
    const { id, name } = step.moveTo;
    return (
      <Button
        main
        label={t`Move to ${name}`}
        busy={isBusy}
        onPress={finish(() => ownBags.move(bagId, id))}
      />
    );
  }

  return (
    <Sheet
      title={t`Correct this bag`}
      onClose={onClose}
      actions={actionsOf()}
      step={typeof step === 'string' ? step : 'move'}
    >
      <Card>
        <BagLine view={view} />
      </Card>
      {step === 'void' && (
        <Notice tone="waiting" text={t`Nobody is paid for a voided bag. This cannot be undone.`} />
      )}
      {step === 'search' && (
        <WorkerChoice
          exceptId={view.bag.workerId}
          onChoose={(moveTo) => {
            setStep({ moveTo });
          }}
        />
      )}
      <Notice tone="bad" text={useWords(REFUSALS, refusal)} />
    </Sheet>
  );
}

import type { HandInRefusal, HandInStage, HandInView } from '@harvest/field';
import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useDay, useSnapshot, useWhileShown, useWorkspace } from '@/engine/hooks.ts';
import { useAction } from '@/engine/use-action.ts';
import { Button } from '@/ui/button.tsx';
import { Notice } from '@/ui/notice.tsx';
import { Actions, Body } from '@/ui/page.tsx';
import { Sheet } from '@/ui/sheet.tsx';
import { Text } from '@/ui/text.tsx';
import { MAIN_ACTION_HEIGHT, TAB_HEIGHT } from '@/ui/theme.ts';

import { Fetching, useIsUnfetched } from '../day/first-fetch.tsx';
import { LastSynced } from '../day/last-synced.tsx';
import { FAILURES, useWords } from '../wording/failures.ts';
import { Absent, BelowTarget, Totals } from './day-totals.tsx';
import { ProgressNotice } from './progress-notice.tsx';

const UPLOAD_FIRST = msg`Every bag must be uploaded first`;
const REFUSALS = { ...FAILURES, bags_waiting: msg`See to the upload queue first` };
/** A sheet covers the tabs, so its lowest button must be this tall to lie where Save does. */
const OVER_SAVE = { minHeight: MAIN_ACTION_HEIGHT + TAB_HEIGHT };

function reasonToWait(progress: HandInStage): MessageDescriptor | null {
  if (progress.stage === 'failed_bags') return REFUSALS.bags_waiting;
  if (progress.stage !== 'checking' && progress.stage !== 'blocked') return null;
  return progress.pending > 0 ? UPLOAD_FIRST : msg`Waiting for the server`;
}

function Provisional({ view }: { view: HandInView }): ReactNode {
  const { t } = useLingui();
  if (!view.provisional) return null;
  const names = view.stillOut.join(', ');
  const text =
    names === ''
      ? t`Provisional: these are the totals as this phone knows them.`
      : t`Provisional: still checked out by ${names}.`;
  return <Notice slim tone="plain" text={text} />;
}

/** The last moment at which the supervisor, who knows, can give the hours. It blocks nothing. */
function RollCallNotice(): ReactNode {
  const { t } = useLingui();
  const unmarked = useSnapshot(useWorkspace().rollCall.view)?.unmarked ?? 0;
  const text = t`${plural(unmarked, { one: '# worker is not marked in the roll call.', other: '# workers are not marked in the roll call.' })}`;
  return (
    <Notice
      slim
      tone="waiting"
      text={unmarked > 0 ? text : null}
      onPress={() => router.replace('/roll-call')}
    />
  );
}

/** Confirm lies where Save does, and only the office can open the day again. */
function EarlySheet({
  onConfirm,
  onClose,
}: {
  onConfirm: () => unknown;
  onClose: () => void;
}): ReactNode {
  const { t } = useLingui();
  const { workdayEnd } = useDay().instruction;
  return (
    <Sheet
      title={t`Close the day now?`}
      onClose={onClose}
      actions={
        <>
          <Button label={t`Yes, close the day`} onPress={onConfirm} />
          <Button
            main
            style={OVER_SAVE}
            label={t`Keep recording`}
            onPress={() => router.replace('/record')}
          />
        </>
      }
    >
      <Notice
        tone="waiting"
        text={t`The workday ends at ${workdayEnd}. Once it is closed, nobody can record here until the office reopens it.`}
      />
    </Sheet>
  );
}

function Confirm({ view }: { view: HandInView }): ReactNode {
  const { t } = useLingui();
  const { handIn } = useWorkspace();
  const { run, isBusy, refusal } = useAction<HandInRefusal>();
  const reason = reasonToWait(view.progress);
  const closesDay = reason === null && view.stillOut.length === 0;
  const [isAsking, setIsAsking] = useState(false);
  function confirm(): Promise<boolean> {
    setIsAsking(false);
    return run(handIn.confirm);
  }
  return (
    <Actions>
      <Notice slim tone="bad" text={useWords(REFUSALS, refusal)} />
      {closesDay && (
        <Text
          variant="label"
          muted
          centred
        >{t`You are the last to hand in, so confirming closes the day.`}</Text>
      )}
      <Button
        main
        label={t`Confirm hand-in`}
        disabledBecause={reason && t(reason)}
        busy={isBusy}
        onPress={closesDay && view.isEarly ? () => setIsAsking(true) : confirm}
      />
      {isAsking && <EarlySheet onConfirm={confirm} onClose={() => setIsAsking(false)} />}
    </Actions>
  );
}

/** The day's totals for anybody, and for its supervisor the way to close it. */
export function HandInScreen(): ReactNode {
  const { handIn } = useWorkspace();
  const { isRecording } = useDay();
  const view = useSnapshot(handIn.view);
  useWhileShown(handIn.begin);
  if (useIsUnfetched()) return <Fetching />;
  if (view === null) return null;
  return (
    <>
      <Body>
        <ProgressNotice view={view} />
        {isRecording && <RollCallNotice />}
        <Provisional view={view} />
        <Totals totals={view.totals} />
        <BelowTarget belowTarget={view.belowTarget} targetGrams={view.targetGrams} />
        <Absent absent={view.absent} />
        <LastSynced />
      </Body>
      {isRecording && <Confirm view={view} />}
    </>
  );
}

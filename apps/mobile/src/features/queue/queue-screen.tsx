import type { ConfirmFile, QueuedBag } from '@harvest/field';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';

import { useSnapshot, useWorkspace } from '@/engine/hooks.ts';
import { useAction } from '@/engine/use-action.ts';
import { Button } from '@/ui/button.tsx';
import { Empty } from '@/ui/empty.tsx';
import {
  CheckIcon,
  CloudOffIcon,
  DownloadIcon,
  InboxIcon,
  RefreshCwIcon,
  UsersRoundIcon,
} from '@/ui/icons.ts';
import { Notice } from '@/ui/notice.tsx';
import { Actions, Frame, ListBody } from '@/ui/page.tsx';
import { Sheet } from '@/ui/sheet.tsx';
import { CardPart } from '@/ui/stack.tsx';
import { Text } from '@/ui/text.tsx';

import { BagLine } from '../bags/bag-line.tsx';
import { Header } from '../shell/header.tsx';
import { SessionNotice } from '../shell/session-notice.tsx';
import { FAILURES } from '../wording/failures.ts';
import { useFormat } from '../wording/use-format.ts';

function RollCallNotices(): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  return useSnapshot(useWorkspace().queue.rollCalls).map(({ instruction, refusal }) => {
    const place = `${format.date(instruction.date)} · ${instruction.blockName}`;
    const text =
      refusal === null
        ? t`The roll call of ${place} is safe on this phone, waiting to upload.`
        : t`The server did not accept the roll call of ${place}. Try again, or save it to a file.`;
    return (
      <Notice
        key={instruction.id}
        tone={refusal === null ? 'waiting' : 'bad'}
        icon={UsersRoundIcon}
        text={text}
      />
    );
  });
}

function QueueNotices({ bags }: { bags: QueuedBag[] }): ReactNode {
  const { t } = useLingui();
  const { syncStatus, queue } = useWorkspace();
  const { failure } = useSnapshot(syncStatus);
  const waiting = useSnapshot(queue.count);
  const isInFile = useSnapshot(queue.unsavedCount) === 0 && waiting > 0;
  const held = bags.filter((queued) => queued.isHeld).length;
  const offline = t`No connection. Your bags are safe, and upload by themselves when there is signal.`;
  return (
    <>
      <SessionNotice />
      {failure !== null && failure !== 'session_expired' && (
        <Notice
          tone="waiting"
          icon={CloudOffIcon}
          text={failure === 'no_connection' ? offline : t(FAILURES[failure])}
        />
      )}
      {held > 0 && (
        <Notice
          tone="plain"
          icon={InboxIcon}
          text={t`${plural(held, { one: 'The office has # bag that it must decide on. It is not lost.', other: 'The office has # bags that it must decide on. They are not lost.' })}`}
        />
      )}
      <RollCallNotices />
      {isInFile && (
        <Notice tone="good" text={t`These bags are in a file. Give it to the office.`} />
      )}
    </>
  );
}

function QueueActions({ bags }: { bags: QueuedBag[] }): ReactNode {
  const { t } = useLingui();
  const { queue } = useWorkspace();
  const waiting = useSnapshot(queue.count);
  const retrying = useAction<'storage_failed'>();
  const other = useAction<'storage_failed' | 'cancelled'>();
  const [confirmFile, setConfirmFile] = useState<ConfirmFile | null>(null);
  const closeQuestion = (): void => setConfirmFile(null);
  const saveToFile: typeof queue.saveToFile = async () => {
    const saved = await queue.saveToFile();
    if (saved.ok && waiting > 0) setConfirmFile(() => saved.value);
    return saved;
  };
  const hasFailed = retrying.refusal !== null || other.refusal === 'storage_failed';
  const hasHeld = bags.some((queued) => queued.isHeld);
  const isAllHeld = hasHeld && bags.filter((queued) => queued.isHeld).length === waiting;
  return (
    <Actions>
      <Notice slim tone="bad" text={hasFailed ? t(FAILURES.storage_failed) : null} />
      <Button
        look="quiet"
        icon={DownloadIcon}
        label={t`Save bags to a file`}
        onPress={() => other.run(saveToFile)}
      />
      {hasHeld && (
        <Button
          main={isAllHeld}
          icon={InboxIcon}
          label={t`Leave with office`}
          onPress={() => other.run(queue.leaveWithOffice)}
        />
      )}
      {!isAllHeld && (
        <Button
          main
          icon={RefreshCwIcon}
          label={t`Retry now`}
          busy={retrying.isBusy}
          onPress={() => retrying.run(queue.retryNow)}
        />
      )}
      {confirmFile && (
        <Sheet
          title={t`Is the file safe?`}
          onClose={closeQuestion}
          actions={
            <>
              <Button label={t`No`} onPress={closeQuestion} />
              <Button
                main
                label={t`Yes, it is safe`}
                onPress={() => other.run(confirmFile).then(closeQuestion)}
              />
            </>
          }
        >
          <Text>{t`Say yes only if you have sent it to the office, or kept it where you can find it.`}</Text>
        </Sheet>
      )}
    </Actions>
  );
}

/** The bags that are pending or failed, why, and every way on from there. */
export function QueueScreen(): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { queue } = useWorkspace();
  const [bags, waiting] = [useSnapshot(queue.bags), useSnapshot(queue.count)];
  return (
    <Frame>
      <Header title={t`Upload queue`} />
      <ListBody
        head={<QueueNotices bags={bags} />}
        data={bags}
        keyExtractor={({ bag }) => bag.id}
        renderItem={({ item, index }) => (
          <CardPart isFirst={index === 0} isLast={index === bags.length - 1}>
            <BagLine
              view={item}
              place={`${format.date(item.instruction.date)} · ${item.instruction.blockName}`}
            />
          </CardPart>
        )}
        empty={
          waiting === 0 && (
            <Empty
              icon={CheckIcon}
              tone="good"
              title={t`Nothing is waiting`}
              advice={t`Every bag on this phone is with the office.`}
            />
          )
        }
      />
      <QueueActions bags={bags} />
    </Frame>
  );
}

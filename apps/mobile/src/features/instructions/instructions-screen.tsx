import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSnapshot, useWhileShown, useWorkspace } from '@/engine/hooks.ts';
import { Button } from '@/ui/button.tsx';
import { Empty } from '@/ui/empty.tsx';
import { ClipboardListIcon, CloudOffIcon, RefreshCwIcon, SettingsIcon } from '@/ui/icons.ts';
import { Notice } from '@/ui/notice.tsx';
import { Body, Frame } from '@/ui/page.tsx';
import { IconTap } from '@/ui/tap.tsx';
import { Text } from '@/ui/text.tsx';

import { Header } from '../shell/header.tsx';
import { SessionNotice } from '../shell/session-notice.tsx';
import { FAILURES, useWords } from '../wording/failures.ts';
import { BiometricsOffer } from './biometrics-offer.tsx';
import { DateChooser } from './date-chooser.tsx';
import { InstructionCard } from './instruction-card.tsx';

/** What the list says where it has no card to show, or only old ones. */
function ListState({ hasCards }: { hasCards: boolean }): ReactNode {
  const { t } = useLingui();
  const { list } = useWorkspace();
  const { instructions, isLoading, failure } = useSnapshot(list.view);
  const failureText = useWords(FAILURES, failure);
  if (failureText !== null && hasCards) {
    const offline = t`No signal. What is checked out on this phone still works.`;
    const text = failure === 'no_connection' ? offline : failureText;
    return <Notice slim tone="waiting" icon={CloudOffIcon} text={text} onPress={list.refresh} />;
  }
  if (failureText !== null) {
    return (
      <>
        <Empty
          icon={CloudOffIcon}
          tone="waiting"
          title={t`The instructions could not be fetched`}
          advice={failureText}
        />
        <Button icon={RefreshCwIcon} label={t`Try again`} busy={isLoading} onPress={list.refresh} />
      </>
    );
  }
  if (hasCards) return null;
  if (instructions === null) return <Empty title={t`Fetching instructions`} />;
  return (
    <Empty
      icon={ClipboardListIcon}
      title={t`No instructions for this date`}
      advice={t`Choose another date, or ask the office to add one.`}
    />
  );
}

/** One date's instructions, and any others that are checked out on this phone. */
export function InstructionsScreen(): ReactNode {
  const { t } = useLingui();
  const { list, instructions, organisation } = useWorkspace();
  const { date, today, instructions: listed } = useSnapshot(list.view);
  const held = useSnapshot(instructions.held).map((day) => day.instruction);
  useWhileShown(list.watch);
  const heldToday = held.filter((each) => each.date === date);
  const heldOtherDays = held.filter((each) => each.date !== date);
  const notHeld = (listed ?? []).filter((each) => !held.some(({ id }) => id === each.id));
  const openSettings = (): void => {
    router.push('/settings');
  };
  return (
    <Frame>
      <Header
        title={t`Instructions`}
        subtitle={organisation.name}
        lead={<IconTap icon={SettingsIcon} label={t`Settings`} onPress={openSettings} />}
      >
        <DateChooser date={date} today={today} onChoose={list.showDate} />
      </Header>
      <Body>
        <SessionNotice />
        <BiometricsOffer />
        <ListState hasCards={heldToday.length + notHeld.length > 0} />
        {[...heldToday, ...notHeld].map((each) => (
          <InstructionCard key={each.id} instruction={each} isHeld={held.includes(each)} />
        ))}
        {heldOtherDays.length > 0 && (
          <Text role="heading" variant="heading">{t`Also checked out on this phone`}</Text>
        )}
        {heldOtherDays.map((each) => (
          <InstructionCard key={each.id} instruction={each} isHeld />
        ))}
      </Body>
    </Frame>
  );
}

import { formatCount, may } from '@harvest/domain';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLaterSnapshot, useSnapshot, useWorkspace } from '@/engine/hooks.ts';
import {
  ArrowLeftIcon,
  CheckIcon,
  CircleAlertIcon,
  CloudOffIcon,
  CloudUploadIcon,
} from '@/ui/icons.ts';
import { Pill } from '@/ui/pill.tsx';
import { Column, Row } from '@/ui/stack.tsx';
import { IconTap, Tap } from '@/ui/tap.tsx';
import { FontScaleLimit, Text } from '@/ui/text.tsx';
import { colours, DENSE_FONT_SCALE, space } from '@/ui/theme.ts';

const styles = StyleSheet.create({
  header: { backgroundColor: colours.card, borderBottomWidth: 1, borderColor: colours.line },
  joined: { borderBottomWidth: 0 },
  row: { minHeight: 54, paddingRight: space.m, paddingVertical: 3 },
});

/** The count of waiting bags, which opens the upload queue. */
function WaitingCount(): ReactNode {
  const { t } = useLingui();
  const { queue, syncStatus, user } = useWorkspace();
  const waiting = useLaterSnapshot(queue.count);
  const hasFailed = useSnapshot(queue.hasFailed);
  const isOffline = useSnapshot(syncStatus).failure !== null;
  const isSupervisor = may(useSnapshot(user), 'harvest.record');
  if (waiting === 0 && !isSupervisor) return null;
  const count = formatCount(waiting);
  const busyIcon = hasFailed ? CircleAlertIcon : CloudUploadIcon;
  const onlineIcon = waiting === 0 ? CheckIcon : busyIcon;
  const waitingTone = hasFailed ? 'bad' : 'waiting';
  return (
    <Tap
      onPress={() => {
        router.navigate('/queue');
      }}
    >
      <Pill
        tone={waiting === 0 ? 'good' : waitingTone}
        icon={isOffline ? CloudOffIcon : onlineIcon}
        label={t`${count} waiting`}
      />
    </Tap>
  );
}

/** Leaves a screen, also one that was the first to be opened. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface Props {
  title: string;
  subtitle?: string;
  /** What stands first, in place of the way back. */
  lead?: ReactNode;
  /** A second row. */
  children?: ReactNode;
  /** The screen below goes on in white, so no line divides them. */
  isJoined?: boolean;
}

/** The top of every screen of a signed-in user. */
export function Header({ title, subtitle, lead, children, isJoined }: Props): ReactNode {
  const { t } = useLingui();
  return (
    <FontScaleLimit value={DENSE_FONT_SCALE}>
      <Column gap="none" style={[styles.header, isJoined && styles.joined]}>
        <Row gap="none" style={styles.row}>
          {lead ?? <IconTap icon={ArrowLeftIcon} label={t`Back`} onPress={goBack} />}
          <Column gap="none" fill>
            <Text role="heading" variant="heading" numberOfLines={2}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="small" muted numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </Column>
          <WaitingCount />
        </Row>
        {children}
      </Column>
    </FontScaleLimit>
  );
}

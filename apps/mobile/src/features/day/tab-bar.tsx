import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDay } from '@/engine/hooks.ts';
import { ChartNoAxesColumnIcon, ClipboardCheckIcon, ClipboardListIcon } from '@/ui/icons.ts';
import { ListIcon, PackageIcon, UsersRoundIcon, WeightIcon } from '@/ui/icons.ts';
import { Row } from '@/ui/stack.tsx';
import { Tap } from '@/ui/tap.tsx';
import { Text } from '@/ui/text.tsx';
import { colours, TAB_HEIGHT, tones } from '@/ui/theme.ts';

const BINS = { href: '/bins', label: msg`Bins`, icon: PackageIcon } as const;
const PACE = { href: '/pace', label: msg`Pace`, icon: ChartNoAxesColumnIcon } as const;

const RECORDING_TABS = [
  { href: '/record', label: msg`Record`, icon: WeightIcon },
  { href: '/bags', label: msg`Bags`, icon: ListIcon },
  BINS,
  PACE,
  { href: '/roll-call', label: msg`Roll call`, icon: UsersRoundIcon },
  { href: '/hand-in', label: msg`Hand in`, icon: ClipboardCheckIcon },
] as const;

const VIEWING_TABS = [
  { href: '/overview', label: msg`Instruction`, icon: ClipboardListIcon },
  BINS,
  PACE,
  { href: '/hand-in', label: msg`Totals`, icon: ClipboardCheckIcon },
] as const;

const styles = StyleSheet.create({
  bar: { backgroundColor: colours.card, borderTopWidth: 1, borderColor: colours.line },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TAB_HEIGHT,
    alignItems: 'center',
    gap: 2,
    borderTopWidth: 3,
    borderColor: 'transparent',
    marginTop: -1,
  },
  current: { borderColor: tones.good.colour },
});

/** The way between a day's screens. Someone who only looks gets none that writes. */
export function TabBar({ current }: { current: string }): ReactNode {
  const { t } = useLingui();
  const { isRecording, instruction } = useDay();
  const tabs = isRecording
    ? RECORDING_TABS.filter(({ href }) => href !== '/roll-call' || instruction.takesRollCall)
    : VIEWING_TABS;
  return (
    <Row role="tablist" gap="none" style={styles.bar}>
      {tabs.map(({ href, label, icon: Glyph }) => {
        const isCurrent = href === current;
        const colour = isCurrent ? tones.good.colour : colours.muted;
        return (
          <Tap
            key={href}
            role="tab"
            aria-selected={isCurrent}
            onPress={() => {
              if (!isCurrent) router.replace(href);
            }}
            style={[styles.tab, isCurrent && styles.current]}
          >
            <Glyph size={24} color={colour} />
            <Text variant="tiny" colour={colour} maxFontSizeMultiplier={1.15}>
              {t(label)}
            </Text>
          </Tap>
        );
      })}
    </Row>
  );
}

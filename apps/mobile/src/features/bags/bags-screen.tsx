import type { BagView } from '@harvest/field';
import { useLingui } from '@lingui/react/macro';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDay, useSnapshot, useWorkspace } from '@/engine/hooks.ts';
import { Empty } from '@/ui/empty.tsx';
import { ChevronRightIcon, ListIcon, SearchIcon } from '@/ui/icons.ts';
import { ListBody } from '@/ui/page.tsx';
import { CardPart, Column, Row } from '@/ui/stack.tsx';
import { Tap } from '@/ui/tap.tsx';
import { colours, space } from '@/ui/theme.ts';

import { BagLine } from './bag-line.tsx';
import { CorrectionSheet } from './correction-sheet.tsx';
import { WorkerSearch } from './worker-search.tsx';

const styles = StyleSheet.create({ search: { paddingHorizontal: space.m, paddingTop: space.m } });

function BagRow({
  view,
  onCorrect,
}: {
  view: BagView;
  onCorrect: (view: BagView) => void;
}): ReactNode {
  if (!view.canCorrect) return <BagLine view={view} />;
  return (
    <Tap
      onPress={() => {
        onCorrect(view);
      }}
    >
      <Row>
        <Column fill>
          <BagLine view={view} />
        </Column>
        <ChevronRightIcon size={20} color={colours.muted} />
      </Row>
    </Tap>
  );
}

/** The bags that this phone has recorded for the instruction, newest first. */
export function BagsScreen(): ReactNode {
  const { t } = useLingui();
  const { roster, isRecording } = useDay();
  const all = useSnapshot(useWorkspace().ownBags.all);
  const [text, setText] = useState('');
  const [correcting, setCorrecting] = useState<BagView | null>(null);
  if (!isRecording) return <Redirect href="/overview" />;
  const sought = new Set(roster.search(text).map((worker) => worker.id));
  const shown =
    text.trim() === '' ? all : all.filter(({ worker }) => worker && sought.has(worker.id));
  const noBags = (
    <Empty
      icon={ListIcon}
      title={t`No bags yet`}
      advice={t`Each bag that you save on this phone is listed here.`}
    />
  );
  const noMatch = (
    <Empty
      icon={SearchIcon}
      title={t`No bags found`}
      advice={t`Try another name or number. Only this phone's bags are listed.`}
    />
  );
  return (
    <>
      {all.length > 0 && (
        <View style={styles.search}>
          <WorkerSearch text={text} onChange={setText} />
        </View>
      )}
      <ListBody
        data={shown}
        keyExtractor={({ bag }) => bag.id}
        renderItem={({ item, index }) => (
          <CardPart isFirst={index === 0} isLast={index === shown.length - 1}>
            <BagRow view={item} onCorrect={setCorrecting} />
          </CardPart>
        )}
        empty={all.length === 0 ? noBags : noMatch}
      />
      {correcting && (
        <CorrectionSheet
          view={correcting}
          onClose={() => {
            setCorrecting(null);
          }}
        />
      )}
    </>
  );
}

import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { Stack } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';

import { AccountContext, EngineContext, useSnapshot } from '@/engine/hooks.ts';
import { runningEngine, type Engine } from '@/engine/running-device.ts';
import { useAppFonts } from '@/platform/fonts';
import { hideSplash } from '@/platform/splash';
import { colours, COLUMN_WIDTH } from '@/ui/theme.ts';

import { ServerScreen } from '../server/server-screen.tsx';

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colours.track },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
});

/** Screens come at once, with no animation to wait for, and draw their own headers. */
export function Screens(): ReactNode {
  return <Stack screenOptions={{ headerShown: false, animation: 'none' }} />;
}

/** What every screen stands in, the error screen too. */
export function Window({ children }: { children: ReactNode }): ReactNode {
  useEffect(hideSplash, []);
  return (
    <I18nProvider i18n={i18n}>
      <StatusBar barStyle="dark-content" />
      <View style={styles.window}>
        <View role="main" style={styles.column}>
          {children}
        </View>
      </View>
    </I18nProvider>
  );
}

function Started({ engine }: { engine: Engine }): ReactNode {
  const server = useSnapshot(engine.device.server);
  return (
    <EngineContext value={engine}>
      <AccountContext value={server?.account ?? null}>
        <Window>{server === null ? <ServerScreen /> : <Screens />}</Window>
      </AccountContext>
    </EngineContext>
  );
}

/** Keeps the splash screen up until the engine has opened its store. */
export function RootLayout(): ReactNode {
  const hasFonts = useAppFonts();
  const [engine, setEngine] = useState<Engine | null>(null);
  useEffect(() => {
    runningEngine().then(setEngine, (error: unknown) => {
      setEngine(() => {
        throw error;
      });
    });
  }, []);
  return engine !== null && hasFonts ? <Started engine={engine} /> : null;
}

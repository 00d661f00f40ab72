import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Mishap, MishapBoundary } from '@/components/ui/Mishap';
import { QuestionDialog } from '@/components/ui/QuestionDialog';
import { Toast } from '@/components/ui/Toast';
import { CurrentBurrow, useBurrow, useBurrowState } from '@/hooks/useBurrow';
import { useLoadedTheme } from '@/hooks/useLoadedTheme';
import { BurrowStack } from '@/navigation/BurrowStack';
import type { Device } from '@/services/device/Device';
import { createBurrow } from '@/store/createBurrow';
import { CurrentTheme } from '@/theme';

function Shell(): ReactNode {
  const { device, store, unlockWatch, noteFault } = useBurrow();
  const stage = useBurrowState((state) => state.stage);
  const theme = useLoadedTheme();
  const isReady = !!theme && stage !== 'opening';

  useEffect(() => {
    if (isReady) device.system.hideSplash();
  }, [device, isReady]);

  function onMishap(error: unknown): void {
    noteFault('screen', error);
    // A draft that brought its screen down would do so again after every unlock.
    void store.getState().dropDraft();
    store.getState().lock();
  }

  function onTouch(): void {
    unlockWatch.noteActivity();
    store.getState().noteTouch();
  }

  if (!isReady) return null;
  return (
    <CurrentTheme value={theme}>
      <View
        style={{ flex: 1, backgroundColor: theme.colors.ground }}
        onTouchStart={onTouch}
        onPointerDown={onTouch}
        onFocus={unlockWatch.noteActivity}
      >
        <StatusBar style="dark" />
        <MishapBoundary onError={onMishap}>
          {stage === 'failed' ? (
            <Mishap
              message="Dayburrow could not read this device’s storage. Nothing has been changed."
              action="Try again"
              onAction={store.getState().open}
            />
          ) : (
            <BurrowStack />
          )}
          <QuestionDialog />
          <Toast />
        </MishapBoundary>
      </View>
    </CurrentTheme>
  );
}

export default function App({ device }: { device: Device }): ReactNode {
  const [burrow] = useState(() => createBurrow(device));

  useEffect(() => {
    const { open, notePresence, stopTimer } = burrow.store.getState();
    burrow.device.system.noteMount();
    void open();
    const stopListening = burrow.device.system.onPresence(notePresence);
    return () => {
      stopListening();
      stopTimer();
      burrow.unlockWatch.stop();
      burrow.voice.silence();
    };
  }, [burrow]);

  return (
    <CurrentBurrow value={burrow}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <Shell />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </CurrentBurrow>
  );
}

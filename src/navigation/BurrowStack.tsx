import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { RecorderHost } from '@/components/media/RecorderHost';
import { useBurrowState } from '@/hooks/useBurrow';
import type { BurrowState } from '@/store/types';
import { useTheme } from '@/theme';
import type { Routes } from '@/types/routes';

import { SCREEN_GROUPS } from './screens';

const Stack = createNativeStackNavigator<Routes>();

/** A child's hand brushes the edge of the glass, so in Kid mode no swipe goes back. */
const KID_OPTIONS = { animation: 'fade', animationDuration: 200, gestureEnabled: false } as const;

function groupFor({ stage, unlocked }: BurrowState): keyof typeof SCREEN_GROUPS {
  if (stage === 'ready') return unlocked ? 'parent' : 'kid';
  return unlocked ? 'firstRunUnlocked' : 'firstRun';
}

/** Registers one group of screens at a time, so no route leads to a parent screen while locked. */
export function BurrowStack(): ReactNode {
  const { colors } = useTheme();
  const group = useBurrowState(groupFor);
  const noteNewScreen = useBurrowState((state) => state.noteNewScreen);
  const isSetUp = group === 'kid' || group === 'parent';
  return (
    <NavigationContainer documentTitle={{ enabled: false }} onStateChange={noteNewScreen}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: colors.ground },
          ...(group === 'kid' && KID_OPTIONS),
        }}
      >
        <Stack.Group navigationKey={isSetUp ? group : 'firstRun'}>
          {Object.entries(SCREEN_GROUPS[group]).map(([name, load]) => (
            <Stack.Screen key={name} name={name as keyof Routes} getComponent={load} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      <RecorderHost />
    </NavigationContainer>
  );
}

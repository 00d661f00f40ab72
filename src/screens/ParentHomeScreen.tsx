import { useFocusEffect } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Settings from 'lucide-react-native/icons/settings';
import Sprout from 'lucide-react-native/icons/sprout';
import { useCallback, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';

import { DamageNotices } from '@/components/settings/DamageNotices';
import { SilenceNotices } from '@/components/settings/SilenceNotices';
import { LapseNotice } from '@/components/subscription/LapseNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useBurrowState } from '@/hooks/useBurrow';
import { usePlan } from '@/hooks/usePlan';
import { useResumeDraft } from '@/hooks/useResumeDraft';
import { useTrackerRoute } from '@/hooks/useTrackerRoute';
import type { ScreenProps } from '@/types/routes';

/** With no screen beneath this one, Android's Back would otherwise close the app. */
function useAndroidBack(onBack: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const presses = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => presses.remove();
    }, [onBack]),
  );
}

export default function ParentHomeScreen({ navigation }: ScreenProps<'ParentHome'>): ReactNode {
  const lock = useBurrowState((state) => state.lock);
  const plan = usePlan();
  const trackerRoute = useTrackerRoute();
  useResumeDraft();
  useAndroidBack(lock);

  return (
    <Screen
      title="Parent mode"
      onBack={null}
      footer={<Button label="Back to Kid mode" icon={Lock} onPress={lock} />}
    >
      <SilenceNotices />
      <DamageNotices />
      <LapseNotice />
      <Card flush>
        <Row
          label="Boards"
          detail="Words, pictures and voices"
          icon={LayoutGrid}
          onPress={() => navigation.navigate('Boards')}
        />
        <Row
          label="Routine"
          detail="The steps of the day"
          icon={ListChecks}
          onPress={() => navigation.navigate('RoutineEditor')}
        />
        <Row
          label="Tracker"
          detail="Check-ins, and what helps"
          icon={ChartLine}
          onPress={() => navigation.navigate(trackerRoute)}
        />
      </Card>
      <Card flush>
        <Row
          label="Settings"
          detail="Look, sound, backup and privacy"
          icon={Settings}
          onPress={() => navigation.navigate('Settings')}
        />
        <Row
          label="Subscription"
          detail={plan.premium ? 'Premium' : 'Free demo'}
          icon={Sprout}
          onPress={() => navigation.navigate('Subscription')}
        />
      </Card>
    </Screen>
  );
}

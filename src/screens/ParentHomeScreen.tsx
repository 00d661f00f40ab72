import ChartLine from 'lucide-react-native/icons/chart-line';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Settings from 'lucide-react-native/icons/settings';
import Sprout from 'lucide-react-native/icons/sprout';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useRef, useState, type ReactNode } from 'react';
import { View, type LayoutRectangle, type ScrollView } from 'react-native';

import { DamageNotices } from '@/components/settings/DamageNotices';
import { SilenceNotices } from '@/components/settings/SilenceNotices';
import { LapseNotice } from '@/components/subscription/LapseNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useBurrowState } from '@/hooks/useBurrow';
import { usePlan } from '@/hooks/usePlan';
import { useResumeDraft } from '@/hooks/useResumeDraft';
import { useTrackerRoute } from '@/hooks/useTrackerRoute';
import { space } from '@/theme';
import type { ScreenProps } from '@/types/routes';

export default function ParentHomeScreen({ navigation }: ScreenProps<'ParentHome'>): ReactNode {
  const lock = useBurrowState((state) => state.lock);
  const plan = usePlan();
  const trackerRoute = useTrackerRoute();
  const page = useRef<ScrollView>(null);
  const [notices, setNotices] = useState<LayoutRectangle>();
  useResumeDraft();
  useAndroidBack(lock);

  return (
    <Screen
      title="Parent mode"
      fitTitle
      onBack={null}
      scrollRef={page}
      action={
        !!notices?.height && (
          <Button
            label="Show notices"
            kind="danger"
            icon={TriangleAlert}
            iconOnly
            style={{ marginEnd: space.sm }}
            onPress={() => page.current?.scrollTo({ y: notices.y, animated: false })}
          />
        )
      }
      footer={<Button label="Back to Kid mode" icon={Lock} onPress={lock} />}
    >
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
      {/* A notice can arrive seconds late. Above the rows it would move them under the finger. */}
      <View
        style={{ gap: space.md }}
        onLayout={({ nativeEvent }) => setNotices(nativeEvent.layout)}
      >
        <SilenceNotices />
        <DamageNotices />
        <LapseNotice />
      </View>
    </Screen>
  );
}

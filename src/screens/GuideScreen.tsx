import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import Pin from 'lucide-react-native/icons/pin';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { SoundTest } from '@/components/settings/SoundTest';
import { Section } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

const GUIDED_ACCESS =
  'On an iPhone or iPad, turn on Guided Access in the device’s Settings, under Accessibility. Then open Dayburrow and press the side, top or Home button three times.';
const APP_PINNING =
  'On Android, search the device’s Settings for “pin” and turn on app pinning. Then open your recent apps, tap Dayburrow’s icon and choose Pin.';

const TOPICS = [
  {
    icon: Lock,
    title: 'Getting into parent mode',
    tips: [
      'On your child’s home screen, hold the small lock in the top corner for 2 seconds, then type your PIN.',
      'It locks again when you leave the app, or after 5 minutes without a touch.',
    ],
  },
  {
    icon: Pointer,
    title: 'Teach by tapping',
    tips: [
      'Tap the words yourself as you talk. Say “more juice?” and tap “more”. One or two words is plenty.',
      'Then wait. Your child may watch for weeks before trying, and need not copy you. Answer every tap as if it was meant.',
    ],
  },
  {
    icon: LayoutGrid,
    title: 'Let tiles stay put',
    tips: [
      'Your child’s hand learns where each word lives, as yours knows the light switch. A moved tile has to be learnt again.',
      'Put new words in the gaps. If a board is too busy, hide some tiles: the others keep their places.',
    ],
  },
  {
    icon: Pin,
    title: 'Keep your child in the app',
    tips: Platform.select({
      ios: [GUIDED_ACCESS],
      android: [APP_PINNING],
      default: [GUIDED_ACCESS, APP_PINNING],
    }),
  },
];

export default function GuideScreen(): ReactNode {
  return (
    <Screen title="Guide">
      <SoundTest />
      {TOPICS.map(({ icon, title, tips }) => (
        <Section key={title} icon={icon} title={title}>
          {tips.map((tip) => (
            <Text key={tip} tone="quiet">
              {tip}
            </Text>
          ))}
        </Section>
      ))}
    </Screen>
  );
}

import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DisplayPreview } from '@/components/settings/DisplayPreview';
import { Card, Section } from '@/components/ui/Card';
import { OptionRow } from '@/components/ui/OptionRow';
import { Screen } from '@/components/ui/Screen';
import { Stepper } from '@/components/ui/Stepper';
import { Toggle } from '@/components/ui/Toggle';
import { useSetting } from '@/hooks/useChangeSettings';
import { STEPS } from '@/services/settings/steps';
import { FONT_NAMES } from '@/theme/fonts';
import type { FontChoice } from '@/types/family';

const FONTS: [FontChoice, detail: string][] = [
  ['lexend', 'Wide and even'],
  ['atkinson', 'Made for low vision'],
  ['andika', 'Made for new readers'],
  ['system', 'As in other apps'],
];

export default function DisplayScreen(): ReactNode {
  const [fontScale, setFontScale] = useSetting('fontScale');
  const [highContrast, setHighContrast] = useSetting('highContrast');
  const [fontFamily, setFontFamily] = useSetting('fontFamily');
  return (
    <Screen title="Display">
      <DisplayPreview />
      <Card>
        <Stepper label="Text size" {...STEPS.fontScale} value={fontScale} onChange={setFontScale} />
      </Card>
      <Card flush>
        <Toggle
          label="High contrast"
          detail="Black text and strong edges"
          value={highContrast}
          onChange={setHighContrast}
        />
      </Card>
      <Section icon={Type} title="Font" flush>
        <View role="radiogroup" aria-label="Font">
          {FONTS.map(([font, detail]) => (
            <OptionRow
              key={font}
              label={FONT_NAMES[font]}
              detail={detail}
              selected={font === fontFamily}
              onPress={() => setFontFamily(font)}
            />
          ))}
        </View>
      </Section>
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Stepper } from '@/components/ui/Stepper';
import { Toggle } from '@/components/ui/Toggle';
import { useSetting } from '@/hooks/useChangeSettings';
import { counted } from '@/services/text';
import type { AidRange } from '@/services/touch/aids';
import { space } from '@/theme';

interface Props {
  setting: 'holdMs' | 'ignoreRepeatsMs';
  label: string;
  detail: string;
  lengthLabel: string;
  range: AidRange;
  onSwitch(on: boolean): void;
}

/** The switch of a touch aid and, while it is on, how long it waits. */
export function TimedAid({ setting, lengthLabel, range, onSwitch, ...words }: Props): ReactNode {
  const [ms, changeMs] = useSetting(setting);
  return (
    <Card flush>
      <Toggle {...words} value={ms > 0} onChange={onSwitch} />
      {ms > 0 && (
        <View style={styles.length}>
          <Stepper
            label={lengthLabel}
            value={ms}
            {...range}
            format={(value) => counted(value / 1000, 'second')}
            onChange={changeMs}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ length: { padding: space.md, paddingTop: space.xs } });

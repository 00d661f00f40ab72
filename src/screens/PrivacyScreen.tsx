import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Toggle } from '@/components/ui/Toggle';
import { useSetting } from '@/hooks/useChangeSettings';
import { DELETIONS } from '@/services/settings/deletions';
import type { ScreenProps } from '@/types/routes';

export default function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactNode {
  const [keepsLog, setKeepsLog] = useSetting('diagnosticsOptIn');
  return (
    <Screen title="Privacy">
      <Notice text="Photos, voice clips, routines and check-ins stay on this device, unless you save a backup somewhere else." />
      <Card flush>
        <Toggle
          label="Diagnostics"
          detail="A short log of errors, with no names or words. It is never sent. Turning this off deletes it."
          value={keepsLog}
          onChange={setKeepsLog}
        />
        {keepsLog && (
          <Row
            label="Error log"
            icon={ScrollText}
            onPress={() => navigation.navigate('ErrorLog')}
          />
        )}
      </Card>
      <Card flush>
        {(['checkIns', 'everything'] as const).map((deletion) => (
          <Row
            key={deletion}
            label={DELETIONS[deletion].label}
            detail={DELETIONS[deletion].detail}
            icon={Trash}
            danger
            onPress={() => navigation.navigate('DeleteData', { deletion })}
          />
        ))}
      </Card>
    </Screen>
  );
}

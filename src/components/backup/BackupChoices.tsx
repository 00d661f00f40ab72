import Archive from 'lucide-react-native/icons/archive';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { Card, Section } from '@/components/ui/Card';
import { Point } from '@/components/ui/Point';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';

interface Props {
  withCheckIns: boolean;
  onChange(withCheckIns: boolean): void;
}

export function BackupChoices({ withCheckIns, onChange }: Props): ReactNode {
  return (
    <>
      <Section icon={Archive} title="What goes in the file">
        <Text>
          Your child’s profile, boards, routine and ticks, every photo and voice clip, and your
          settings. Never your PIN or your subscription.
        </Text>
      </Section>
      <Card flush>
        <Toggle
          label="Include check-ins"
          detail="They may hold health notes."
          value={withCheckIns}
          onChange={onChange}
        />
      </Card>
      <Section icon={ShieldCheck} title="Keep it somewhere safe">
        <Point icon={Eye}>Anyone who has the file can read it.</Point>
        <Point icon={CloudUpload}>
          Dayburrow sends it nowhere, but a cloud folder, such as iCloud Drive or Google Drive,
          would upload it.
        </Point>
      </Section>
    </>
  );
}

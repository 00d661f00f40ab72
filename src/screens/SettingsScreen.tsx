import { format } from 'date-fns/format';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BookOpen from 'lucide-react-native/icons/book-open';
import Hand from 'lucide-react-native/icons/hand';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Type from 'lucide-react-native/icons/type';
import Volume from 'lucide-react-native/icons/volume-2';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';

import { ChildPhoto } from '@/components/home/ChildPhoto';
import { BiometricToggle } from '@/components/settings/BiometricToggle';
import { LegalRows } from '@/components/settings/LegalRows';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useProfile, useRecord } from '@/hooks/useRecord';
import { lastBackupRecord } from '@/services/backup/records';
import type { ScreenProps } from '@/types/routes';

export default function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { navigate } = navigation;
  const profile = useProfile();
  const lastBackup = useRecord(lastBackupRecord);
  return (
    <Screen title="Settings">
      <Card flush>
        <Row
          label="Child’s profile"
          detail="Name and photo"
          leading={<ChildPhoto path={profile?.photoPath ?? null} size={38} />}
          onPress={() => navigate('ChildProfile')}
        />
        <Row
          label="Display"
          detail="Font, text size and contrast"
          icon={Type}
          onPress={() => navigate('Display')}
        />
        <Row
          label="Voice and sound"
          detail="Voice, speed and volume cap"
          icon={Volume}
          onPress={() => navigate('Sound')}
        />
        <Row
          label="Touch aids"
          detail="For stray or repeated taps"
          icon={Hand}
          onPress={() => navigate('TouchAids')}
        />
        <Row
          label="Routine and breathing"
          detail="“First, Then” and breathing cues"
          icon={Wind}
          onPress={() => navigate('CalmSettings')}
        />
      </Card>
      <Card flush>
        <Row label="Change PIN" icon={KeyRound} onPress={() => navigate('ChangePin')} />
        <BiometricToggle />
      </Card>
      <Card flush>
        <Row
          label="Save a backup"
          detail={lastBackup ? `Last saved ${format(lastBackup, 'd MMMM yyyy')}` : 'None saved yet'}
          icon={Archive}
          onPress={() => navigate('Backup')}
        />
        <Row label="Restore a backup" icon={ArchiveRestore} onPress={() => navigate('Restore')} />
        <Row
          label="Privacy"
          detail="Deleting and diagnostics"
          icon={ShieldCheck}
          onPress={() => navigate('Privacy')}
        />
      </Card>
      <Card flush>
        <Row
          label="Guide"
          detail="Tips and a sound test"
          icon={BookOpen}
          onPress={() => navigate('Guide')}
        />
        <LegalRows />
        <Row label="About" icon={Info} onPress={() => navigate('About')} />
      </Card>
    </Screen>
  );
}

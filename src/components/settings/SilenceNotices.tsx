import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useVoices } from '@/hooks/useDeviceAnswer';
import { useSettings } from '@/hooks/useRecord';
import { SILENCE } from '@/services/settings/silence';

/** Says so when the child's tiles cannot be heard. */
export function SilenceNotices(): ReactNode {
  const navigation = useNavigation();
  const voices = useVoices();
  const { volumeCap } = useSettings();
  return (
    <>
      {voices?.length === 0 && <Notice warning text={SILENCE.noEngine} />}
      {volumeCap === 0 && (
        <Notice warning text={SILENCE.capAtZero}>
          <Button label="Change the cap" onPress={() => navigation.navigate('Sound')} />
        </Notice>
      )}
    </>
  );
}

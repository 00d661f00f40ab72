import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Speech from 'lucide-react-native/icons/speech';
import Volume from 'lucide-react-native/icons/volume-2';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Point } from '@/components/ui/Point';
import { Text } from '@/components/ui/Text';
import { useBurrow } from '@/hooks/useBurrow';
import { useSettings } from '@/hooks/useRecord';
import { SILENCE } from '@/services/settings/silence';

import { SilenceNotices } from './SilenceNotices';

export function SoundTest(): ReactNode {
  const { device, voice } = useBurrow();
  const { volumeCap } = useSettings();
  const [played, setPlayed] = useState<{ systemVolume: number | null }>();

  function play(): void {
    voice.sayAll([{ label: 'Hello. Can you hear me?' }]);
    voice.chime();
    setPlayed({ systemVolume: device.sound.systemVolume() });
  }

  return (
    <Section icon={Volume} title="Sound test">
      <Text tone="quiet">You should hear a voice, then a soft chime.</Text>
      <Button label="Play the test" kind="secondary" icon={Play} onPress={play} />
      <SilenceNotices />
      {played?.systemVolume === 0 && <Notice warning text={SILENCE.deviceMuted} />}
      {played && (
        <>
          <Text bold>If you heard nothing</Text>
          <Point icon={Volume}>Press the volume up button while the test plays.</Point>
          {volumeCap > 0 && volumeCap < 100 && (
            <Point icon={SlidersHorizontal}>
              {`The volume cap is at ${volumeCap}%. Raise it under Voice and sound.`}
            </Point>
          )}
          <Point icon={Bluetooth}>
            Check that the sound is not going to headphones, a speaker or a car.
          </Point>
          <Point icon={Speech}>Only the chime? Choose another voice under Voice and sound.</Point>
          <Point icon={RotateCcw}>Still nothing? Close Dayburrow fully and open it again.</Point>
        </>
      )}
    </Section>
  );
}

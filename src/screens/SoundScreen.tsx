import MessageCircle from 'lucide-react-native/icons/message-circle';
import Play from 'lucide-react-native/icons/play';
import Speech from 'lucide-react-native/icons/speech';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { OptionRow } from '@/components/ui/OptionRow';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Stepper } from '@/components/ui/Stepper';
import { useBurrow } from '@/hooks/useBurrow';
import { useVoices } from '@/hooks/useDeviceAnswer';
import { SPOKEN_SAMPLE, useHeardSetting } from '@/hooks/useHeardSetting';
import { useSettings } from '@/hooks/useRecord';
import { useTalkBoard } from '@/hooks/useTalkBoard';
import { SILENCE } from '@/services/settings/silence';
import { STEPS } from '@/services/settings/steps';
import { chosenVoice, listVoices } from '@/services/settings/voiceList';
import type { ScreenProps } from '@/types/routes';

export default function SoundScreen({ navigation }: ScreenProps<'Sound'>): ReactNode {
  const { voice } = useBurrow();
  const voices = useVoices();
  const { voiceId } = useSettings();
  // Only a tile with a clip sounds different in the two modes.
  const recordedTile = useTalkBoard().tiles?.find(({ audioPath }) => audioPath);
  const [mode, setMode] = useHeardSetting('voiceMode', recordedTile);
  const [rate, setRate] = useHeardSetting('speechRate');
  const [cap, setCap] = useHeardSetting('volumeCap');

  return (
    <Screen
      title="Voice and sound"
      footer={<Button label="Hear it" icon={Play} onPress={() => voice.sayAll([SPOKEN_SAMPLE])} />}
    >
      {voices?.length === 0 ? (
        <Notice warning text={SILENCE.noEngine} />
      ) : (
        <Card flush>
          <Row
            label="Voice"
            detail={voices && chosenVoice(listVoices(voices), voiceId).name}
            icon={Speech}
            onPress={() => navigation.navigate('Voices')}
          />
        </Card>
      )}
      <Card>
        <Stepper label="Speech rate" {...STEPS.speechRate} value={rate} onChange={setRate} />
        <Stepper
          label="Volume cap"
          hint="Speech, voice clips and the chime are never louder than this."
          {...STEPS.volumeCap}
          value={cap}
          onChange={setCap}
        />
        {cap === 0 && <Notice warning text={SILENCE.capAtZero} />}
      </Card>
      <Section icon={MessageCircle} title="Tiles speak with" flush>
        <View role="radiogroup" aria-label="Tiles speak with">
          <OptionRow
            label="Recorded voice"
            detail="Your clip, where a tile has one"
            selected={mode === 'recorded'}
            onPress={() => setMode('recorded')}
          />
          <OptionRow
            label="Text-to-speech"
            detail="The device’s voice for every tile"
            selected={mode === 'tts'}
            onPress={() => setMode('tts')}
          />
        </View>
      </Section>
    </Screen>
  );
}

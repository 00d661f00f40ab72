import { useMemo, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { OptionRow } from '@/components/ui/OptionRow';
import { pageContent, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Waiting } from '@/components/ui/Waiting';
import { useBurrow } from '@/hooks/useBurrow';
import { useVoices } from '@/hooks/useDeviceAnswer';
import { useHeardSetting } from '@/hooks/useHeardSetting';
import { chosenVoice, findVoices, listVoices } from '@/services/settings/voiceList';
import { space } from '@/theme';

const SEARCH_FROM = 8;
const HINT = 'Tap a voice to choose it and hear it. These all work offline.';

export default function VoicesScreen(): ReactNode {
  const { unlockWatch } = useBurrow();
  const voices = useVoices();
  const [voiceId, setVoiceId] = useHeardSetting('voiceId');
  const [typed, setTyped] = useState('');
  const listed = useMemo(() => (voices ? listVoices(voices) : []), [voices]);
  const chosen = chosenVoice(listed, voiceId);

  return (
    <Screen title="Voice" scroll={false}>
      <FlatList
        data={findVoices(listed, typed)}
        keyExtractor={({ id }) => id ?? ''}
        contentContainerStyle={[pageContent, { gap: space.sm }]}
        keyboardShouldPersistTaps="handled"
        onScroll={unlockWatch.noteActivity}
        ListHeaderComponent={
          listed.length < SEARCH_FROM ? (
            <Text size="small" tone="quiet">
              {HINT}
            </Text>
          ) : (
            <Field
              label="Find a voice"
              placeholder="Name or language"
              hint={HINT}
              autoCorrect={false}
              value={typed}
              onChangeText={setTyped}
            />
          )
        }
        ListEmptyComponent={
          voices ? (
            <EmptyState title="No voice matches" message="Try a language, such as English." />
          ) : (
            <Waiting label="Finding the voices" />
          )
        }
        renderItem={({ item }) => (
          <Card flush>
            <OptionRow
              label={item.name}
              detail={item.detail}
              selected={item === chosen}
              onPress={() => setVoiceId(item.id)}
            />
          </Card>
        )}
      />
    </Screen>
  );
}

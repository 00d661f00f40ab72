import Mic from 'lucide-react-native/icons/mic';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, useState, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Wrap } from '@/components/ui/Chip';
import { Labelled } from '@/components/ui/Field';
import { PermissionNotice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { WrapButton } from '@/components/ui/WrapButton';
import { useBurrow } from '@/hooks/useBurrow';
import { CLIP_SECONDS, useClipRecorder } from '@/hooks/useClipRecorder';
import { useSettings } from '@/hooks/useRecord';

const ERRORS = {
  empty: 'Nothing was recorded. Tap Record, say the word, then tap Stop.',
  failed:
    'That could not be recorded. Close any app that is using the microphone, or free some space, and try again.',
};

function TimeUsed({ startedAt }: { startedAt: number }): ReactNode {
  const [now, setNow] = useState(startedAt);
  useEffect(() => {
    const ticks = setInterval(() => setNow(Date.now()), 100);
    return () => clearInterval(ticks);
  }, []);
  return <ProgressBar label="Recording" fraction={(now - startedAt) / 1000 / CLIP_SECONDS} />;
}

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string | null>;
  /** What the device's voice says where there is no clip. */
  label: string;
}

/** Records, plays and removes the clip whose path is one value of a form. */
export function VoiceField<Values extends FieldValues>({
  control,
  name,
  label,
}: Props<Values>): ReactNode {
  const { voice } = useBurrow();
  const { voiceMode } = useSettings();
  const { value, onChange } = useController({ control, name }).field;
  const { record, stop, remove, busy, startedAt, trouble } = useClipRecorder({
    name,
    value,
    onChange,
  });
  const listening = startedAt !== null;

  function hint(): string {
    if (listening) return 'Recording. Say it now, then tap Stop.';
    if (!value) return `Record up to ${CLIP_SECONDS} seconds, or let this device’s voice say it.`;
    return voiceMode === 'recorded'
      ? 'Your child will hear your recording.'
      : 'Your child will hear this recording once you choose Recorded voice in Settings, under Voice and sound.';
  }

  return (
    <Labelled
      label="Voice"
      hint={trouble ? undefined : hint()}
      error={trouble && trouble !== 'denied' ? ERRORS[trouble] : undefined}
    >
      <Wrap>
        {listening ? (
          <WrapButton label="Stop" kind="danger" icon={Square} onPress={stop} />
        ) : (
          <WrapButton
            label={value ? 'Record again' : 'Record'}
            icon={Mic}
            busy={busy}
            onPress={record}
          />
        )}
        <WrapButton
          label="Play"
          icon={Play}
          disabled={busy || !(value || label.trim())}
          onPress={() => voice.preview({ label, audioPath: value })}
        />
      </Wrap>
      {listening && <TimeUsed startedAt={startedAt} />}
      {!!value && !busy && (
        <Button label="Remove recording" kind="plain" icon={Trash} onPress={remove} />
      )}
      {trouble === 'denied' && (
        <PermissionNotice text="Dayburrow is not allowed to use the microphone. Allow it in this device’s settings, or carry on without a recording." />
      )}
    </Labelled>
  );
}

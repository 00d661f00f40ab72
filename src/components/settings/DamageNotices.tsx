import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/ui/Button';
import { Wrap } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { WrapButton } from '@/components/ui/WrapButton';
import { useBurrow, useBurrowState } from '@/hooks/useBurrow';
import { useDeviceAnswer } from '@/hooks/useDeviceAnswer';
import { dismissNotices, readNotices, type Trouble } from '@/services/records/troubles';

const TROUBLES: Record<Trouble, string> = {
  mended:
    'Some saved data was damaged, and has been mended from its spare copy. Now is a good time to save a backup.',
  lost: 'Some saved data was damaged and could not be mended. Look over the boards, the routine and the settings. A backup can bring back what is missing.',
  unreadable:
    'Some saved data could not be read, and has been left as it is. If trying again does not help, restart this device.',
  newer:
    'Some saved data comes from a newer Dayburrow, and has been left as it is. Update the app to use it.',
};

/** Tells the parent of trouble with the saved data, which Kid mode works around in silence. */
export function DamageNotices(): ReactNode {
  const { device, records, noteFault } = useBurrow();
  const navigation = useNavigation();
  const [notices, readAgain] = useDeviceAnswer(({ files }) => readNotices(files));
  useFocusEffect(readAgain);
  const unread = useBurrowState(
    useShallow(({ held }) => Object.values(held).filter(({ unavailable }) => unavailable)),
  );
  const troubles = new Set([...(notices ?? []), ...unread.map(({ unavailable }) => unavailable)]);

  const tryAgain = (): Promise<void> =>
    records.hold(...unread.map(({ record }) => record)).then(readAgain);
  const dismiss = (): Promise<void> =>
    dismissNotices(device.files).then(readAgain, (error: unknown) => noteFault('save', error));

  return (
    <>
      {troubles.has('newer') && <Notice warning text={TROUBLES.newer} />}
      {troubles.has('unreadable') && (
        <Notice warning text={TROUBLES.unreadable}>
          <Button label="Try again" onPress={tryAgain} />
        </Notice>
      )}
      {!!notices?.length && (
        <Notice warning text={troubles.has('lost') ? TROUBLES.lost : TROUBLES.mended}>
          <Wrap>
            {troubles.has('lost') ? (
              <WrapButton
                label="Restore a backup"
                kind="primary"
                onPress={() => navigation.navigate('Restore')}
              />
            ) : (
              <WrapButton
                label="Save a backup"
                kind="primary"
                onPress={() => navigation.navigate('Backup')}
              />
            )}
            <WrapButton label="Dismiss" kind="plain" onPress={dismiss} />
          </Wrap>
        </Notice>
      )}
    </>
  );
}

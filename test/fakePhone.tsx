import { createHash, randomBytes } from 'node:crypto';
import { useEffect, useMemo, useRef } from 'react';
import { TextInput } from 'react-native';

import type { Device, Presence, Recorder } from '@/services/device/Device';
import { createRecords } from '@/services/records/records';
import type { SavedRecord } from '@/services/records/SavedRecord';
import type { Edit } from '@/services/records/transaction';

import { ACCOUNTS, FakeBillingService } from '../dev/FakeBillingService';
import type { FamilyName } from '../dev/families/names';
import { seedFamily } from '../dev/families/seedFamily';
import { createFakeDisk } from './fakeDisk';
import { createFakeSpeaker } from './fakeSpeaker';

export type FakePhone = ReturnType<typeof createFakePhone>;

/** A whole device in memory. `world` says what the person and the system will do when asked. */
export function createFakePhone(system: string = 'ios') {
  const { disk, files, keyValues, secrets } = createFakeDisk();
  const { speaker, speech, sound } = createFakeSpeaker((uri) =>
    disk.files.get(uri.replace('file:///private/', '')),
  );
  const billing = new FakeBillingService();
  const listeners = new Set<(presence: Presence) => void>();
  const setPresence = (presence: Presence) => [...listeners].forEach((tell) => tell(presence));

  const world = {
    allowsCamera: true,
    allowsMicrophone: true,
    /** The content of the next photo, or null to cancel the picker. */
    photo: 'a photo' as string | null,
    interruptedPhoto: null as string | null,
    recording: 'a recording',
    /** The file that the document picker gives, or null to cancel it. */
    document: null as { name: string; bytes: Uint8Array } | null,
    picksFolder: true,
    savedDocuments: [] as { name: string; bytes: Uint8Array }[],
    /** How long the parent spends in the camera or a picker. */
    outingMs: 0,
    enrolled: 'biometric' as 'biometric' | 'passcode' | 'none',
    passesBiometrics: true,
    biometricPrompts: 0,
    uses24HourClock: true,
    haptics: 0,
    keptAwake: 0,
    /** Each URL that was opened, and "settings" for the system's settings. */
    opened: [] as string[],
    loadedFonts: [] as string[],
  };

  let made = 0;
  function temporary(content: string | null) {
    if (content === null) return null;
    const uri = `file:///cache/${++made}`;
    disk.temporary.set(uri, content);
    return uri;
  }

  /** Android sends the app to the background for a prompt or a picker. iOS makes it inactive. */
  async function prompt<T>(answer: () => T) {
    setPresence(system === 'android' ? 'background' : 'inactive');
    if (world.outingMs) await new Promise((resolve) => setTimeout(resolve, world.outingMs));
    setPresence('active');
    return answer();
  }

  let stopRecording = () => {};
  const recorder: Recorder = {
    record: (maxSeconds, onStart) =>
      new Promise((resolve) => {
        const limit = setTimeout(() => stopRecording(), maxSeconds * 1000);
        stopRecording = () => {
          clearTimeout(limit);
          stopRecording = () => {};
          resolve(temporary(world.recording)!);
        };
        onStart();
      }),
    stop: () => stopRecording(),
  };

  // As on a phone, a recorder is released with its component, and then gives no clip.
  function useRecorder(): Recorder {
    const released = useRef(false);
    useEffect(() => () => void (released.current = true), []);
    return useMemo(
      () => ({
        stop: recorder.stop,
        async record(maxSeconds, onStart) {
          const uri = await recorder.record(maxSeconds, onStart);
          if (released.current) throw new Error('The recorder was released');
          return uri;
        },
      }),
      [],
    );
  }

  const scan = async () => ++world.biometricPrompts > 0 && world.passesBiometrics;

  const device: Device = {
    speech,
    sound,
    files,
    keyValues,
    secrets,
    billing,
    microphone: {
      askPermission: () => prompt(() => world.allowsMicrophone),
      useRecorder,
    },
    camera: {
      askPermission: async () => world.allowsCamera || prompt(() => false),
      pick: () => prompt(() => temporary(world.photo)),
      async pickInterrupted() {
        const uri = temporary(world.interruptedPhoto);
        world.interruptedPhoto = null;
        return uri;
      },
      async square(uri) {
        if (disk.full) throw new Error('ENOSPC: no space left on device');
        return temporary(`${disk.temporary.get(uri)}, squared`)!;
      },
      shrink: async (_uri, extension) => temporary(`a small ${extension}`)!,
    },
    documents: {
      async pick() {
        const picked = await prompt(() => world.document);
        return (
          picked && {
            name: picked.name,
            size: picked.bytes.length,
            read: async (offset, length) =>
              new Uint8Array(picked.bytes.subarray(offset, offset + length)),
            close: async () => {},
          }
        );
      },
      async create(name) {
        if (!(await prompt(() => world.picksFolder))) return null;
        const parts: Buffer[] = [];
        return {
          async append(bytes) {
            if (disk.full) throw new Error('ENOSPC: no space left on device');
            parts.push(Buffer.from(bytes));
          },
          finish: async () =>
            void world.savedDocuments.push({ name, bytes: new Uint8Array(Buffer.concat(parts)) }),
          abandon: async () => {},
        };
      },
    },
    hashing: {
      randomBytes: async (count) => new Uint8Array(randomBytes(count)),
      sha256: async (text) => createHash('sha256').update(text).digest('hex'),
    },
    biometrics: { enrolled: async () => world.enrolled, scan, confirmOwner: scan },
    system: {
      promptsLeaveApp: system === 'android',
      legalUrls: {},
      version: '1.0.0',
      onPresence(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      noteMount() {},
      hideSplash() {},
      loadFonts: async (fonts) => void world.loadedFonts.push(...Object.keys(fonts)),
      keepAwake() {
        world.keptAwake += 1;
        return () => (world.keptAwake -= 1);
      },
      tapHaptic: () => (world.haptics += 1),
      uses24HourClock: () => world.uses24HourClock,
      openUrl: async (url) => void world.opened.push(url),
      openSettings: async () => void world.opened.push('settings'),
    },
    // Type a local moment into it, such as "2027-03-01T07:30".
    MomentPicker: ({ label, onChange }) => (
      <TextInput aria-label={label} onChangeText={(text) => onChange(new Date(text))} />
    ),
  };

  return {
    device,
    disk,
    speaker,
    billing,
    world,
    setPresence,
    heard: () => speaker.log.map(({ what }) => what),
    /** Reads a record from the disk, as the next launch would. */
    saved: <T,>(record: SavedRecord<T>) =>
      createRecords(device).look((saved) => saved.read(record)),
    /** Changes the disk. Only for before a launch: a running app would not see it. */
    save: (edit: Edit) => createRecords(device).commit(edit),
  };
}

export async function phoneWith(family: FamilyName, system?: string) {
  const phone = createFakePhone(system);
  if (family !== 'demo') phone.billing.account = ACCOUNTS.subscribed;
  await seedFamily(phone.device, family);
  return phone;
}

import type { ComponentType } from 'react';

import type { BillingService } from '@/services/billing/BillingService';

export interface PlaybackEvents {
  onStart(): void;
  onEnd(): void;
  onError(): void;
}

export interface SpeechVoice {
  id: string;
  name: string;
  language: string;
}

export interface SpeechStyle {
  rate: number;
  volume: number;
  voiceId: string | null;
}

export interface Speech {
  /** Any of the events may never come. */
  speak(text: string, style: SpeechStyle, events: PlaybackEvents): void;
  stop(): void;
  /** The voices that work offline. Empty where the device has no speech engine. */
  voices(): Promise<SpeechVoice[]>;
}

export interface Sound {
  /** Makes the app audible, the silent switch notwithstanding. */
  prepare(): Promise<void>;
  /** Plays a file's URI or a bundled asset, in place of whatever was playing. */
  play(source: string | number, volume: number, events: PlaybackEvents): void;
  stop(): void;
  /** From 0 to 1, or null where it cannot be read. */
  systemVolume(): number | null;
}

export interface Recorder {
  /** Resolves once recording ends, by `stop` or by time, with the URI of a temporary file. */
  record(maxSeconds: number, onStart: () => void): Promise<string>;
  stop(): void;
}

export interface Microphone {
  askPermission(): Promise<boolean>;
  /** A hook, because expo-audio ties a recorder's life to a component's. */
  useRecorder(): Recorder;
}

export interface Camera {
  askPermission(): Promise<boolean>;
  /** The URI of a temporary file, or null if cancelled. */
  pick(source: 'camera' | 'library'): Promise<string | null>;
  /** The photo that was being taken when Android ended the app. */
  pickInterrupted(): Promise<string | null>;
  /** Re-encodes a photo as a temporary, upright, square JPEG with no metadata. */
  square(uri: string): Promise<string>;
  /** The same with nothing cropped. As a PNG, a picture stays see-through. */
  shrink(uri: string, extension: 'jpg' | 'png'): Promise<string>;
}

export interface KeyValues {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  keys(): Promise<readonly string[]>;
}

/** The app's private folder. Paths are relative to it, and folders are made as needed. */
export interface Files {
  uri(path: string): string | Promise<string>;
  /** Null where there is no such file. */
  size(path: string): Promise<number | null>;
  /** The names directly inside a folder; none where there is no such folder. */
  list(folder: string): Promise<string[]>;
  /** Null where there is no such file. A read that fails rejects. */
  readText(path: string): Promise<string | null>;
  readBytes(path: string): Promise<Uint8Array>;
  /** The file appears whole or not at all. */
  write(path: string, content: string | Uint8Array): Promise<void>;
  /** Replaces whatever is at `to`. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
  /** Moves a temporary file into the private folder. */
  takeTemporary(uri: string, path: string): Promise<void>;
  removeTemporary(uri: string): Promise<void>;
  clearTemporary(): Promise<void>;
}

export interface PickedDocument {
  name: string;
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface NewDocument {
  append(bytes: Uint8Array): Promise<void>;
  /** Only now does the file appear in the parent's folder. */
  finish(): Promise<void>;
  abandon(): Promise<void>;
}

/** Files outside the app, reached through the system's pickers. Null means cancelled. */
export interface Documents {
  pick(): Promise<PickedDocument | null>;
  create(name: string): Promise<NewDocument | null>;
}

export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
}

export interface Hashing {
  randomBytes(count: number): Promise<Uint8Array>;
  /** In hexadecimal. */
  sha256(text: string): Promise<string>;
}

export interface Biometrics {
  /** The strongest unlock that is set up on the device. */
  enrolled(): Promise<'biometric' | 'passcode' | 'none'>;
  /** A face or finger only: the child may know the passcode. */
  scan(prompt: string): Promise<boolean>;
  /** The device's own unlock, by any means. */
  confirmOwner(prompt: string): Promise<boolean>;
}

export type Presence = 'active' | 'inactive' | 'background';

export interface System {
  /** True where the camera, pickers and prompts send the app to the background, as on Android. */
  promptsLeaveApp: boolean;
  /** Where the policy and the terms are published, if the app's config says. */
  legalUrls: { privacy?: string; terms?: string };
  version: string;
  onPresence(listener: (presence: Presence) => void): () => void;
  /** Called each time that the app's root is mounted. */
  noteMount(): void;
  hideSplash(): void;
  loadFonts(fonts: Record<string, number>): Promise<void>;
  keepAwake(reason: string): () => void;
  tapHaptic(): void;
  uses24HourClock(): boolean;
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface MomentPickerProps {
  mode: 'time' | 'date';
  label: string;
  value: Date;
  latest?: Date;
  onChange(value: Date): void;
  /** Android shows a dialog of its own, and calls this when it closes. iOS draws in place. */
  onClose(): void;
}

/** All that the app asks of the phone. The entry point hands one to `App`. */
export interface Device {
  speech: Speech;
  sound: Sound;
  microphone: Microphone;
  camera: Camera;
  keyValues: KeyValues;
  files: Files;
  documents: Documents;
  secrets: Secrets;
  hashing: Hashing;
  biometrics: Biometrics;
  billing: BillingService;
  system: System;
  MomentPicker: ComponentType<MomentPickerProps>;
}

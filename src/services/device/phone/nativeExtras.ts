import { requireOptionalNativeModule } from 'expo';

interface NativeExtras {
  systemVolume(): number;
  /** On iOS only. Android's manifest keeps all of the app out of backups. */
  excludeFromBackup?(uri: string): void;
  /** On iOS only, whose pickers leave copies in a folder that expo-file-system does not name. */
  clearPickerCopies?(): void;
}

/** The local module in `modules/`. Expo Go and the browser lack it, and the app runs without. */
export const nativeExtras = requireOptionalNativeModule<NativeExtras>('DayburrowDevice');

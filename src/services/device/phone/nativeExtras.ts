import { requireOptionalNativeModule } from 'expo';

interface NativeExtras {
  systemVolume(): number;
  excludeFromBackup(uri: string): void;
}

/** The local module in `modules/`. Expo Go and the browser lack it, and the app runs without. */
export const nativeExtras = requireOptionalNativeModule<NativeExtras>('DayburrowDevice');

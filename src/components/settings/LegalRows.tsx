import { useNavigation } from '@react-navigation/native';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { useBurrow } from '@/hooks/useBurrow';

export const LEGAL_TITLES = { privacy: 'Privacy policy', terms: 'Terms of use' };

/** Each opens its published page where there is one that will open, and else the bundled copy. */
export function LegalRows(): ReactNode {
  const { device, store } = useBurrow();
  const navigation = useNavigation();

  function open(page: keyof typeof LEGAL_TITLES): void {
    const openBundled = (): void => navigation.navigate('Legal', { page });
    const url = device.system.legalUrls[page];
    if (url) device.system.openUrl(url).then(store.getState().lock, openBundled);
    else openBundled();
  }

  return (
    <>
      <Row label={LEGAL_TITLES.privacy} icon={FileLock} onPress={() => open('privacy')} />
      <Row label={LEGAL_TITLES.terms} icon={FileText} onPress={() => open('terms')} />
    </>
  );
}

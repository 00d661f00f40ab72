import type { ReactNode } from 'react';

import { LEGAL_TITLES } from '@/components/settings/LegalRows';
import { Passages } from '@/components/settings/Passages';
import { Screen } from '@/components/ui/Screen';
import { PRIVACY_POLICY } from '@/services/legal/privacyPolicy';
import { TERMS } from '@/services/legal/terms';
import type { ScreenProps } from '@/types/routes';

export default function LegalScreen({ route }: ScreenProps<'Legal'>): ReactNode {
  const { page } = route.params;
  return (
    <Screen title={LEGAL_TITLES[page]}>
      <Passages passages={page === 'privacy' ? PRIVACY_POLICY : TERMS} />
    </Screen>
  );
}

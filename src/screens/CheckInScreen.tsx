import type { ReactNode } from 'react';

import { CheckInForm } from '@/components/tracker/CheckInForm';
import { Screen } from '@/components/ui/Screen';
import { useCheckInStart } from '@/hooks/useCheckInStart';
import type { ScreenProps } from '@/types/routes';

export default function CheckInScreen({ route }: ScreenProps<'CheckIn'>): ReactNode {
  const start = useCheckInStart(route.params);
  return start ? <CheckInForm {...start} /> : <Screen title="Check-in" />;
}

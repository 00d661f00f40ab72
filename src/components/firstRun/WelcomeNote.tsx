import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import House from 'lucide-react-native/icons/house';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Point } from '@/components/ui/Point';

export function WelcomeNote(): ReactNode {
  return (
    <>
      <EmptyState
        picture="mascot"
        title="Welcome"
        message="Pictures to talk with, a day to follow and a place to calm down."
      />
      <Card>
        <Point icon={House}>
          Dayburrow is a home helper, not a medical device. It does not replace therapy or clinical
          care.
        </Point>
        <Point icon={HeartHandshake}>Please supervise your child while they use it.</Point>
        <Point icon={ShieldCheck}>
          There is no account and there are no ads. Everything stays on this device.
        </Point>
      </Card>
    </>
  );
}

import ChartLine from 'lucide-react-native/icons/chart-line';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Sprout from 'lucide-react-native/icons/sprout';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';

import { Section } from '@/components/ui/Card';
import { Point } from '@/components/ui/Point';

export function PremiumPoints(): ReactNode {
  return (
    <Section icon={Sprout} title="What Premium adds">
      <Point icon={LayoutGrid}>Unlimited boards and tiles</Point>
      <Point icon={ListChecks}>Routines for the whole day</Point>
      <Point icon={Wind}>Box breathing and longer timers</Point>
      <Point icon={ChartLine}>The daily tracker</Point>
    </Section>
  );
}

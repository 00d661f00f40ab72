import { format } from 'date-fns/format';
import Archive from 'lucide-react-native/icons/archive';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Image from 'lucide-react-native/icons/image';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { Section } from '@/components/ui/Card';
import { Point } from '@/components/ui/Point';
import { useBurrow } from '@/hooks/useBurrow';
import type { BackupSummary } from '@/services/backup/checkBackup';
import { counted } from '@/services/text';

import { MissingFiles } from './MissingFiles';

export function BackupContents({ summary }: { summary: BackupSummary }): ReactNode {
  const { savedAt, childName, boards, tiles, steps, files, checkIns, missingFiles } = summary;
  const clock = useBurrow().device.system.uses24HourClock() ? 'HH:mm' : 'h:mm aaa';
  return (
    <>
      <Section icon={Archive} title="What this backup holds">
        <Point
          icon={CalendarDays}
        >{`Saved on ${format(savedAt, `d MMMM yyyy 'at' ${clock}`)}`}</Point>
        {!!childName && (
          <Point icon={UserRound}>{`${childName}’s profile, and your settings`}</Point>
        )}
        <Point
          icon={LayoutGrid}
        >{`${counted(boards, 'board')} with ${counted(tiles, 'tile')}`}</Point>
        <Point icon={ListChecks}>{counted(steps, 'routine step')}</Point>
        {files > 0 && (
          <Point icon={Image}>{counted(files, 'picture or clip', 'pictures and clips')}</Point>
        )}
        <Point icon={NotebookPen}>
          {checkIns > 0
            ? counted(checkIns, 'check-in')
            : 'No check-ins. Any on this device stay as they are.'}
        </Point>
      </Section>
      <MissingFiles count={missingFiles} />
    </>
  );
}

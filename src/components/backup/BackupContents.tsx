import { format } from 'date-fns/format';
import Archive from 'lucide-react-native/icons/archive';
import Image from 'lucide-react-native/icons/image';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/ui/Card';
import { Point } from '@/components/ui/Point';
import { Text } from '@/components/ui/Text';
import { useBurrow } from '@/hooks/useBurrow';
import type { BackupSummary } from '@/services/backup/checkBackup';
import { localTime, timeInWords } from '@/services/clock';
import { counted } from '@/services/text';

import { MissingFiles } from './MissingFiles';

export function BackupContents({ summary }: { summary: BackupSummary }): ReactNode {
  const { savedAt, childName, boards, tiles, steps, files, checkIns, missingFiles } = summary;
  const time = timeInWords(localTime(savedAt), useBurrow().device.system.uses24HourClock());
  const words = `${counted(boards, 'board')} with ${counted(tiles, 'tile')}`;
  return (
    <>
      <View>
        {!!childName && <Text bold>{childName}</Text>}
        <Text tone="quiet">{`Saved on ${format(savedAt, 'd MMMM yyyy')} at ${time}`}</Text>
      </View>
      <Section icon={Archive} title="What it holds">
        <Point icon={UserRound}>The profile and settings</Point>
        <Point icon={LayoutGrid}>{words}</Point>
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

import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Search from 'lucide-react-native/icons/search';
import Shapes from 'lucide-react-native/icons/shapes';
import { useMemo, useState, type ReactNode } from 'react';

import { BoardLine } from '@/components/boards/BoardLine';
import { ReadOnlyNotice } from '@/components/boards/BoardNotices';
import { Button } from '@/components/ui/Button';
import { Wrap } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { IfReadable } from '@/components/ui/IfReadable';
import { ReorderList } from '@/components/ui/ReorderList';
import { Screen } from '@/components/ui/Screen';
import { WrapButton } from '@/components/ui/WrapButton';
import { usePlan } from '@/hooks/usePlan';
import { useBoards } from '@/hooks/useRecord';
import { useSampleWords } from '@/hooks/useSampleWords';
import { useSave } from '@/hooks/useSave';
import { boardsInPlan, hasRoom } from '@/services/billing/plan';
import { moveBoard } from '@/services/boards/edits';
import { listBoards } from '@/services/boards/listing';
import { boardsRecord } from '@/services/talk/records';
import type { ScreenProps } from '@/types/routes';

const TOOLS = [
  { label: 'Ready-made boards', icon: Shapes, screen: 'ReadyBoards' },
  { label: 'Import boards', icon: FileDown, screen: 'ImportBoards' },
  { label: 'Find a word', icon: Search, screen: 'FindWord' },
] as const;

export default function BoardsScreen({ navigation }: ScreenProps<'Boards'>): ReactNode {
  const plan = usePlan();
  const boards = useBoards();
  const save = useSave();
  const bringBackSamples = useSampleWords();
  const [openSetId, setOpenSetId] = useState<string | null>(null);
  const lines = useMemo(() => listBoards(boards, openSetId), [boards, openSetId]);
  const inPlan = useMemo(() => new Set(boardsInPlan(plan, boards)), [plan, boards]);
  const hasReadOnly = inPlan.size < boards.length;

  function addBoard(): void {
    if (hasRoom(plan, 'boards', boards.length)) navigation.navigate('BoardDetails', {});
    else navigation.navigate('Subscription');
  }

  async function move(from: number, to: number): Promise<void> {
    const [moved, target] = [lines[from], lines[to]];
    if (moved && target) await save(moveBoard(moved.board.id, target.board.id));
  }

  return (
    <Screen
      title="Boards"
      scroll={false}
      footer={<Button label="Add board" icon={Plus} onPress={addBoard} />}
    >
      <IfReadable record={boardsRecord}>
        <ReorderList
          items={lines}
          keyOf={({ kind, board }) => `${kind} ${board.id}`}
          nameOf={({ board }) => board.name}
          canMove={({ kind }) => !hasReadOnly && (kind === 'board' || kind === 'set')}
          onMove={move}
          renderItem={(line) => (
            <BoardLine
              {...line}
              readOnly={!inPlan.has(line.board)}
              openSetId={openSetId}
              onOpenSet={setOpenSetId}
            />
          )}
          header={
            <>
              <Wrap>
                {TOOLS.map(({ screen, ...button }) => (
                  <WrapButton
                    key={screen}
                    onPress={() => navigation.navigate(screen)}
                    {...button}
                  />
                ))}
              </Wrap>
              {hasReadOnly && (
                <ReadOnlyNotice text="Without Premium, your child has the first board. The others are kept safe, in their order." />
              )}
            </>
          }
          empty={
            <EmptyState
              title="No boards yet"
              message="Add a board of your own, or start with a ready-made one."
            />
          }
          footer={
            <Button
              label="Bring back the sample words"
              kind="plain"
              icon={RotateCcw}
              onPress={bringBackSamples}
            />
          }
        />
      </IfReadable>
    </Screen>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { OptionRow } from '@/components/ui/OptionRow';
import { Row } from '@/components/ui/Row';
import { pageContent } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { tidy } from '@/services/text';
import { space } from '@/theme';
import type { Board } from '@/types/talk';

import { BoardPicture } from './BoardPicture';

const SEARCH_FROM = 12;

interface Props {
  label: string;
  icon: LucideIcon;
  boards: Board[];
  /** Names the choice of no board. */
  none: string;
  value: string | null;
  onChange(boardId: string | null): void;
}

/** A row that shows which board is chosen, and opens a list to choose another. */
export function BoardChoice({ label, icon, boards, none, value, onChange }: Props): ReactNode {
  const [search, setSearch] = useState<string | null>(null);
  const chosen = boards.find(({ id }) => id === value) ?? null;
  const wanted = tidy(search ?? '').toLowerCase();

  function choose(board: Board | null): void {
    onChange(board?.id ?? null);
    setSearch(null);
  }

  return (
    <>
      <Row label={label} icon={icon} detail={chosen?.name ?? none} onPress={() => setSearch('')} />
      {search !== null && (
        <Sheet title={label} onClose={() => setSearch(null)}>
          <FlatList
            data={[null, ...boards.filter(({ name }) => name.toLowerCase().includes(wanted))]}
            keyExtractor={(board) => board?.id ?? ''}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[pageContent, { gap: space.sm }]}
            ListHeaderComponent={
              boards.length < SEARCH_FROM ? null : (
                <Field label="Search boards" value={search} onChangeText={setSearch} />
              )
            }
            renderItem={({ item: board }) => (
              <Card flush>
                <OptionRow
                  label={board?.name ?? none}
                  leading={board && <BoardPicture path={board.imagePath} />}
                  selected={board === chosen}
                  onPress={() => choose(board)}
                />
              </Card>
            )}
          />
        </Sheet>
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useBurrowState } from '@/hooks/useBurrow';
import { useOneAtATime } from '@/hooks/useOneAtATime';
import { useSave } from '@/hooks/useSave';
import { deleteBoards, deleteTile } from '@/services/boards/edits';
import type { Edit } from '@/services/records/transaction';
import type { Board, Tile } from '@/types/talk';

interface Deletion {
  label: string;
  title: string;
  message: string;
  edit: Edit;
}

export const tileDeletion = (tile: Tile): Deletion => ({
  label: 'Delete tile',
  title: `Delete “${tile.label}”?`,
  message: 'Any photo or recording goes with it. It leaves a gap, so no other word moves.',
  edit: deleteTile(tile),
});

export const boardDeletion = (board: Board): Deletion => ({
  label: 'Delete board',
  title: `Delete “${board.name}”?`,
  message: 'Its tiles, photos and recordings go with it. This cannot be undone.',
  edit: deleteBoards([board.id]),
});

export const setDeletion = (name: string, boards: Board[]): Deletion => ({
  label: `Delete all ${boards.length} boards`,
  title: `Delete the set “${name}”?`,
  message: `All ${boards.length} boards go, with their tiles, photos and recordings. This cannot be undone.`,
  edit: deleteBoards(boards.map(({ id }) => id)),
});

export function DeleteButton({
  label,
  edit,
  onDeleted,
  ...question
}: Deletion & { onDeleted?(): void }): ReactNode {
  const navigation = useNavigation();
  const confirm = useBurrowState((state) => state.confirm);
  const save = useSave();

  const [remove, busy] = useOneAtATime(async () => {
    if ((await save(edit)) && navigation.isFocused()) onDeleted?.();
  });

  async function ask(): Promise<void> {
    if (await confirm({ ...question, confirmLabel: 'Delete', danger: true })) remove();
  }

  return <Button label={label} kind="danger" icon={Trash} busy={busy} onPress={ask} />;
}

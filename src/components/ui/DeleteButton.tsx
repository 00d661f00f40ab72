import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { useBurrowState } from '@/hooks/useBurrow';
import { useOneAtATime } from '@/hooks/useOneAtATime';
import { useSave } from '@/hooks/useSave';
import type { Edit } from '@/services/records/transaction';

import { Button } from './Button';

export interface Deletion {
  label: string;
  title: string;
  message: string;
  edit: Edit;
}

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

import { memo, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { ColorField } from '@/components/media/ColorField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { Screen } from '@/components/ui/Screen';
import { useBurrowState } from '@/hooks/useBurrow';
import { useDraftForm } from '@/hooks/useDraftForm';
import { usePlan } from '@/hooks/usePlan';
import { useBoards } from '@/hooks/useRecord';
import {
  changeTile,
  createTile,
  tileForm,
  tileValues,
  type TileValues,
} from '@/services/boards/tileForm';
import type { Tile } from '@/types/talk';

import { tileDeletion } from './deletions';
import { TileOptions } from './TileOptions';
import { TileWord } from './TileWord';

interface Props {
  tile: Tile;
  isNew: boolean;
  onSaved(): void;
}

interface FieldsProps extends Omit<Props, 'onSaved'> {
  form: UseFormReturn<TileValues>;
}

const TileFields = memo(function TileFields({ form, tile, isNew }: FieldsProps): ReactNode {
  return (
    <>
      <TileWord form={form} isNew={isNew} />
      <Card>
        <ColorField control={form.control} name="color" />
      </Card>
      <TileOptions control={form.control} tile={tile} isNew={isNew} />
    </>
  );
});

export function TileForm({ tile, isNew, onSaved }: Props): ReactNode {
  const plan = usePlan();
  const boards = useBoards();
  const tell = useBurrowState((state) => state.tell);
  const { form, submit, saving, abandon } = useDraftForm({
    schema: tileForm(tile),
    defaults: tileValues(tile),
    edit: (values) => (isNew ? createTile : changeTile)(tile, values, plan),
    onSaved({ boardId, label }) {
      const home = boardId !== tile.boardId && boards.find(({ id }) => id === boardId);
      if (home) tell(`“${label}” is now on “${home.name}”.`);
      onSaved();
    },
  });

  return (
    <Screen
      title={isNew ? 'New tile' : 'Edit tile'}
      footer={<Button label="Save" busy={saving} onPress={submit} />}
    >
      <TileFields form={form} tile={tile} isNew={isNew} />
      {!isNew && <DeleteButton {...tileDeletion(tile)} onDeleted={abandon} />}
    </Screen>
  );
}

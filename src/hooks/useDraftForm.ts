import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { ZodType } from 'zod';

import { draftRecord } from '@/services/family/records';
import { releaseFromInbox } from '@/services/media/inbox';
import type { Edit } from '@/services/records/transaction';

import { useBurrow } from './useBurrow';
import { useOneAtATime } from './useOneAtATime';
import { useRouteTrail } from './useRouteTrail';
import { useSave } from './useSave';
import { useWasLeft } from './useWasLeft';

interface Options<Values extends FieldValues> {
  schema: ZodType<Values, Values>;
  /** Plain JSON. A new photo or clip must be a top-level value, which keeps it from the sweep. */
  defaults: Values;
  edit(values: Values): Edit;
  /** Goes back, unless given. */
  onSaved?(values: Values): void;
  /** Goes back, unless given. */
  onAbandoned?(): void;
}

export interface DraftForm<Values extends FieldValues> {
  form: UseFormReturn<Values, unknown, Values>;
  submit(): void;
  saving: boolean;
  /** Leaves with no question asked, as after deleting the thing being edited. */
  abandon(): void;
}

/**
 * The form of one parent screen. It saves once however often Save is tapped, asks before its
 * changes are dropped, and is waiting as it was left after the lock falls or the app ends.
 */
export function useDraftForm<Values extends FieldValues>({
  schema,
  defaults,
  edit,
  onSaved,
  onAbandoned,
}: Options<Values>): DraftForm<Values> {
  const { store, device } = useBurrow();
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const routeTrail = useRouteTrail();
  const wasLeft = useWasLeft();
  const save = useSave();
  const closed = useRef(false);
  const [opening] = useState(() => {
    const { draft } = store.getState();
    const resumed =
      !!draft && JSON.stringify(draft.routes.at(-1)) === JSON.stringify({ name, params });
    return { saved: defaults, resumed, values: { ...defaults, ...(resumed && draft.values) } };
  });
  // A resumed draft is there from the first render, so that no field mistakes it for typing.
  const form = useForm<Values, unknown, Values>({
    resolver: zodResolver(schema),
    defaultValues: opening.values as DefaultValues<Values>,
  });

  useEffect(() => {
    // What counts as a change is still measured from what is saved.
    if (opening.resumed) form.reset(opening.saved, { keepValues: true });
  }, [form, opening]);

  useEffect(() => {
    function keep(): void {
      const routes = routeTrail();
      if (closed.current || routes.length === 0) return;
      store.getState().keepDraft({ routes, values: { ...form.getValues() } });
    }
    const stopWatching = form.subscribe({ formState: { values: true }, callback: keep });
    // A form that was opened from this one has taken the draft for its own.
    const stopListening = navigation.addListener('focus', () => form.formState.isDirty && keep());
    return () => {
      stopWatching();
      stopListening();
      const { draft, dropDraft } = store.getState();
      if (wasLeft() && draft?.routes.at(-1)?.name === name) void dropDraft();
    };
  }, [form, navigation, routeTrail, name, store, wasLeft]);

  function close(): void {
    closed.current = true;
    void store.getState().dropDraft();
  }

  function discard(): void {
    close();
    void releaseFromInbox(device.files, Object.values(form.getValues()));
  }

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    if (!closed.current) {
      const agreed = await store.getState().confirm({
        title: 'Leave without saving?',
        message: 'Your changes have not been saved.',
        confirmLabel: 'Discard changes',
        cancelLabel: 'Keep editing',
        danger: true,
      });
      if (!agreed) return;
      discard();
    }
    navigation.dispatch(data.action);
  });

  async function saveValid(values: Values): Promise<void> {
    if (closed.current) return;
    const saved = await save(async (transaction) => {
      await edit(values)(transaction);
      await transaction.remove(draftRecord);
    });
    if (!saved) return;
    close();
    if (!navigation.isFocused()) return;
    if (onSaved) onSaved(values);
    else navigation.goBack();
  }

  const [submit, saving] = useOneAtATime(async () => {
    await store.getState().gatherMedia();
    await form.handleSubmit(saveValid)();
  });

  return {
    form,
    submit,
    saving,
    abandon() {
      discard();
      (onAbandoned ?? navigation.goBack)();
    },
  };
}

import { CommonActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useBurrow } from './useBurrow';

/** For Parent Home: reopens the form that was half filled when the lock last fell. */
export function useResumeDraft(): void {
  const { store } = useBurrow();
  const navigation = useNavigation();
  const looked = useRef(false);

  useFocusEffect(
    useCallback(() => {
      const { findDraft, dropDraft } = store.getState();
      // No form took the draft, as when Premium has ended. It must not return at every unlock.
      if (looked.current) return void dropDraft();
      looked.current = true;
      void findDraft().then((draft) => {
        if (!draft || !store.getState().unlocked) return;
        navigation.dispatch(({ routes: [home] }) =>
          CommonActions.reset({
            index: draft.routes.length - 1,
            routes: [{ name: 'ParentHome', key: home?.key }, ...draft.routes.slice(1)],
          }),
        );
      });
    }, [navigation, store]),
  );
}

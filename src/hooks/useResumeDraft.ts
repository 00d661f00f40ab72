import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useBurrow } from './useBurrow';

/** For Parent Home: reopens the form that was half filled when the lock last fell. */
export function useResumeDraft(): void {
  const { store } = useBurrow();
  const navigation = useNavigation();

  useEffect(() => {
    void store
      .getState()
      .findDraft()
      .then((draft) => {
        if (!draft || !store.getState().unlocked) return;
        navigation.dispatch(({ routes: [home] }) =>
          CommonActions.reset({
            index: draft.routes.length - 1,
            routes: [{ name: 'ParentHome', key: home?.key }, ...draft.routes.slice(1)],
          }),
        );
      });
  }, [navigation, store]);
}

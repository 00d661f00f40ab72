import type { ReactNode } from 'react';

import { useBurrowState } from '@/hooks/useBurrow';

import { Dialog } from './Dialog';

/** Shows whatever the store's `confirm` is asking. */
export function QuestionDialog(): ReactNode {
  const question = useBurrowState((state) => state.question);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', danger, answer } = question;
  return (
    <Dialog
      title={title}
      message={message}
      buttons={[
        // The harmless answer is first, since that is where a keyboard or a switch lands.
        { label: cancelLabel, kind: 'secondary', onPress: () => answer(false) },
        { label: confirmLabel, kind: danger ? 'danger' : 'primary', onPress: () => answer(true) },
      ]}
      onClose={() => answer(false)}
    />
  );
}

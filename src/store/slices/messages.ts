import type { Slice } from '../types';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export interface MessagesSlice {
  toast: { text: string; picture?: string } | null;
  question: (Question & { answer(confirmed: boolean): void }) | null;
  /** Shows a toast. One meant for the parent is dropped if the lock has fallen meanwhile. */
  tell(text: string, audience?: 'parent' | 'anyone', picture?: string): void;
  hideToast(): void;
  noteTouch(): void;
  /** A toast survives the move that its own action makes, but not one that a later touch does. */
  noteNewScreen(): void;
  /** Asks in the dialog. The lock falling counts as no. */
  confirm(question: Question): Promise<boolean>;
}

export const messagesSlice: Slice<MessagesSlice> = () => (set, get) => {
  let toastAtLastTouch: MessagesSlice['toast'] = null;
  return {
    toast: null,
    question: null,
    tell(text, audience = 'parent', picture) {
      if (audience === 'anyone' || get().unlocked) set({ toast: { text, picture } });
    },
    hideToast: () => set({ toast: null }),
    noteTouch() {
      toastAtLastTouch = get().toast;
    },
    noteNewScreen() {
      if (toastAtLastTouch && toastAtLastTouch === get().toast) get().hideToast();
    },
    async confirm(question) {
      get().question?.answer(false);
      if (!get().unlocked) return false;
      return new Promise((resolve) => {
        const answer = (confirmed: boolean): void => {
          set({ question: null });
          resolve(confirmed);
        };
        set({ question: { ...question, answer } });
      });
    },
  };
};

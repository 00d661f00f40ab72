import type { ComponentType } from 'react';

/** A screen's code runs when it is first opened, and not at launch. */
export type ScreenTable<Routes> = Record<keyof Routes, () => ComponentType>;

export type CalmRoutes = {
  CalmDown: undefined;
  /** The timer of a routine step, or with null that of Calm Down. */
  Timer: { stepId: string | null };
  Breathing: undefined;
};

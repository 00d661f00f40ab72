export interface RoutineCategory {
  id: string;
  name: string;
  color: string;
}

export interface RoutineStep {
  id: string;
  categoryId: string | null;
  label: string;
  imagePath: string | null;
  audioPath: string | null;
  /** "HH:mm" */
  time: string | null;
  /** 0 is Sunday. */
  weekdays: number[];
  minutes: number | null;
  /** The one local date, "YYYY-MM-DD", on which the step is left out. */
  skippedOn: string | null;
  position: number;
  isSample: boolean;
}

export interface Routine {
  categories: RoutineCategory[];
  /** Kept in order of position. */
  steps: RoutineStep[];
}

export interface StepCompletion {
  id: string;
  stepId: string;
  date: string;
  completedAt: string;
}

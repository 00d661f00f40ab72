export type RoutineRoutes = {
  RoutineEditor: undefined;
  StepEditor: { stepId?: string };
  Categories: undefined;
  CategoryEditor: { categoryId?: string };
  ReadyRoutines: undefined;
  CalmSettings: undefined;
};

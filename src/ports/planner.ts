export interface PlannerAdapters {}

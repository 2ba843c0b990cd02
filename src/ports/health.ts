export interface HealthAdapters {}

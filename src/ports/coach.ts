export interface CoachAdapters {}

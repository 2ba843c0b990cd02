import { createContext } from 'react';

/** Height that the floating tab bar and the mini-player cover. Null outside the tabs. */
export const DockHeightContext = createContext<number | null>(null);

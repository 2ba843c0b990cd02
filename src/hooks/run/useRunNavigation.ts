import { router, useNavigationContainerRef, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useRunStatus } from './useActiveRun';

interface NavigationTree {
  routes: readonly { name: string; state?: NavigationTree }[];
}

function containsScreen(tree: NavigationTree | undefined, screenName: string): boolean {
  return (
    tree?.routes.some(({ name, state }) => name === screenName || containsScreen(state, screenName)) ?? false
  );
}

/** Returns a function that shows the run in progress, going back to its screen when that is already open. */
export function useOpenRunScreen(): () => void {
  const navigationRef = useNavigationContainerRef();
  const screenName = useRunStatus() === 'ended' ? 'run-summary' : 'active-run';
  return () => {
    if (containsScreen(navigationRef.getRootState(), screenName)) router.dismissTo(`/${screenName}`);
    else router.navigate(`/${screenName}`);
  };
}

/** Opens a run that was restored at launch, unless a link or a file opened the app at another screen. */
export function useOpenRestoredRun(): void {
  const status = useRunStatus();
  const pathname = usePathname();
  const openRunScreen = useOpenRunScreen();
  const openRestoredRun = useEffectEvent(() => {
    if (status && pathname === '/') openRunScreen();
  });
  useEffect(() => openRestoredRun(), []);
}

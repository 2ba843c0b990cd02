import { useNavigationContainerRef, usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { RunSnapshot } from '@/store/activeRunStore';
import { useRunStatus } from './useActiveRun';

interface NavigationTree {
  routes: readonly { name: string; state?: NavigationTree }[];
}

function containsScreen(tree: NavigationTree | undefined, screenName: string): boolean {
  return (
    tree?.routes.some(({ name, state }) => name === screenName || containsScreen(state, screenName)) ?? false
  );
}

function getScreenName(status: RunSnapshot['status'] | null): 'active-run' | 'run-summary' {
  return status === 'ended' ? 'run-summary' : 'active-run';
}

/** Returns a function that shows the run in progress, going back to its screen when that is already open. */
export function useOpenRunScreen(): () => void {
  const navigationRef = useNavigationContainerRef();
  const router = useRouter();
  const screenName = getScreenName(useRunStatus());
  return () => {
    if (containsScreen(navigationRef.getRootState(), screenName)) router.dismissTo(`/${screenName}`);
    else router.navigate(`/${screenName}`);
  };
}

/** Opens a run that was restored at launch, unless a link or a file opened the app at another screen. */
export function useOpenRestoredRun(): void {
  const status = useRunStatus();
  const pathname = usePathname();
  // Unlike the imported `router`, this one can navigate from an effect of the first render.
  const router = useRouter();
  const openRestoredRun = useEffectEvent(() => {
    if (status && pathname === '/') router.navigate(`/${getScreenName(status)}`);
  });
  useEffect(() => openRestoredRun(), []);
}

import { normalizeForSearch } from '@/utils/text';
import type { RouteSummary } from './types';

/** Returns a search for the routes whose name contains every word of a query, ignoring case and accents. */
export function createRouteSearch(routes: readonly RouteSummary[]): (query: string) => RouteSummary[] {
  const names = routes.map((route) => normalizeForSearch(route.name));
  return (query) => {
    const words = normalizeForSearch(query).split(/\s+/);
    return routes.filter((_, index) => words.every((word) => names[index].includes(word)));
  };
}

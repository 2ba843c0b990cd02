import type { RouteSource } from '@/domain/routes/types';

export const ROUTE_SOURCE_LABELS: Record<RouteSource, string> = { planned: 'Planned', gpx: 'GPX' };

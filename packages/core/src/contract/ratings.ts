import type { RouteTable } from './route-definition';

export const ratingRoutes = {} as const satisfies RouteTable;

import type { RouteTable } from './route-definition';

export const accountDeletionRoutes = {} as const satisfies RouteTable;

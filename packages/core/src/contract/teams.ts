import type { RouteTable } from './route-definition';

export const teamRoutes = {} as const satisfies RouteTable;

export const teamErrorStatuses = {} as const;

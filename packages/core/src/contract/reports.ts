import type { RouteTable } from './route-definition';

export const reportRoutes = {} as const satisfies RouteTable;

export const reportErrorStatuses = {} as const;

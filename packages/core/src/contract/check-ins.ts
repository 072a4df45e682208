import type { RouteTable } from './route-definition';

export const checkInRoutes = {} as const satisfies RouteTable;

export const checkInErrorStatuses = {} as const;

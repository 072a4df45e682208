import type { RouteTable } from './route-definition';

export const blockRoutes = {} as const satisfies RouteTable;

export const blockErrorStatuses = {} as const;

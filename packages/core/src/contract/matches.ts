import type { RouteTable } from './route-definition';

export const matchRoutes = {} as const satisfies RouteTable;

export const matchErrorStatuses = {} as const;

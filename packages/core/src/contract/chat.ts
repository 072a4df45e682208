import type { RouteTable } from './route-definition';

export const chatRoutes = {} as const satisfies RouteTable;

export const chatErrorStatuses = {} as const;

import type { RouteTable } from './route-definition';

export const notificationRoutes = {} as const satisfies RouteTable;

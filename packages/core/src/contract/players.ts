import type { RouteTable } from './route-definition';

export const playerRoutes = {} as const satisfies RouteTable;

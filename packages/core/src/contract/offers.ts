import type { RouteTable } from './route-definition';

export const offerRoutes = {} as const satisfies RouteTable;

export const offerErrorStatuses = {} as const;

import type { RouteTable } from './route-definition';

export const tournamentRoutes = {} as const satisfies RouteTable;

export const tournamentErrorStatuses = {} as const;

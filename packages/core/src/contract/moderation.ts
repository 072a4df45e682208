import type { RouteTable } from './route-definition';

export const moderationRoutes = {} as const satisfies RouteTable;

export const moderationErrorStatuses = {} as const;

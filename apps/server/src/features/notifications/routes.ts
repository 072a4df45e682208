import type { Feature } from '../../infrastructure/feature';

export const notificationsFeature: Feature = {};

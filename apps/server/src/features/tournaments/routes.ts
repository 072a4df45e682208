import type { Feature } from '../../infrastructure/feature';

export const tournamentsFeature: Feature = {};

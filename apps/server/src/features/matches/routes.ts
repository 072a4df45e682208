import type { Feature } from '../../infrastructure/feature';

export const matchesFeature: Feature = {};

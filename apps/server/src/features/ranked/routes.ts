import type { Feature } from '../../infrastructure/feature';

export const rankedFeature: Feature = {};

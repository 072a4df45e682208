import type { Feature } from '../../infrastructure/feature';

export const rostersFeature: Feature = {};

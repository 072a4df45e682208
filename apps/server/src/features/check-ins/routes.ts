import type { Feature } from '../../infrastructure/feature';

export const checkInsFeature: Feature = {};

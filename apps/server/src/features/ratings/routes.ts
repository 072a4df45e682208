import type { Feature } from '../../infrastructure/feature';

export const ratingsFeature: Feature = {};

import type { Feature } from '../../infrastructure/feature';

export const reportsFeature: Feature = {};

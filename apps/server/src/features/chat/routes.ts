import type { Feature } from '../../infrastructure/feature';

export const chatFeature: Feature = {};

import type { Feature } from '../../infrastructure/feature';

export const publicPagesFeature: Feature = {};

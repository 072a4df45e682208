import type { Feature } from '../../infrastructure/feature';

export const moderationFeature: Feature = {};

import type { Feature } from '../../infrastructure/feature';

export const accountDeletionFeature: Feature = {};

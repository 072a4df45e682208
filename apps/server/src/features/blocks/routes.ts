import type { Feature } from '../../infrastructure/feature';

export const blocksFeature: Feature = {};

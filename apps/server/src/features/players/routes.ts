import type { Feature } from '../../infrastructure/feature';

export const playersFeature: Feature = {};

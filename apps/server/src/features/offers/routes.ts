import type { Feature } from '../../infrastructure/feature';

export const offersFeature: Feature = {};

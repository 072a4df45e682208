import type { Feature } from '../../infrastructure/feature';

export const teamsFeature: Feature = {};

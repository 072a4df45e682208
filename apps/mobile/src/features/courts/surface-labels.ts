import type { CourtSurface } from '@streetball/core/contract/courts';

export const SURFACE_LABELS: Record<CourtSurface, string> = {
  asphalt: 'Asphalt',
  concrete: 'Concrete',
  acrylic: 'Acrylic',
  rubber: 'Rubber',
  tiles: 'Sport tiles',
  wood: 'Hardwood',
  other: 'Other surface',
};

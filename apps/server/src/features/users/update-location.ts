import { roundCoordinates, type Coordinates } from '@streetball/core/rules/geography';
import type { ServerContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';

export async function updateLocation(
  { database }: ServerContext,
  viewer: Viewer,
  position: Coordinates,
): Promise<void> {
  if (viewer.isUnderSixteen) return;
  const { lat, lng } = roundCoordinates(position);
  await database
    .updateTable('users')
    .set({ lastLat: lat, lastLng: lng })
    .where('id', '=', viewer.id)
    .where('deletedAt', 'is', null)
    .execute();
}

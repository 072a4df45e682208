import { roundCoordinates } from '@streetball/core/rules/geography';
import { useEffect } from 'react';
import { useApiClient } from '../../api/client';
import { useProfile } from '../auth/account-provider';
import { useLocation } from './location-provider';

/** Sends the rounded position, which selects the recipients of run broadcasts. Never for a player under 16. */
export function useLocationUpload(): void {
  const api = useApiClient();
  const { isUnderSixteen } = useProfile();
  const { position } = useLocation();
  const { lat, lng } = position && !isUnderSixteen ? roundCoordinates(position) : {};
  useEffect(() => {
    // A failure needs no message: the next change of position sends it again.
    if (lat !== undefined && lng !== undefined) api.call('updateLocation', { lat, lng }).catch(() => undefined);
  }, [api, lat, lng]);
}

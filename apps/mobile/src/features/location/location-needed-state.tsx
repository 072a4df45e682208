import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useLocation } from './location-provider';

/** For a nearby list of a player with neither a position nor a home court. `subject` is a plural, such as "offers". */
export function LocationNeededState({ subject }: { subject: string }): ReactNode {
  const { requestPosition } = useLocation();
  // The provider stores the position, which reloads the list.
  const locatePlayer = (): void => void requestPosition(`Your location finds ${subject} near you.`, () => undefined);
  return (
    <EmptyState
      icon={NavigationArrowIcon}
      title="Where do you play?"
      message={`Turn on location or set a home court to see ${subject} near you.`}
    >
      <Button label="Use my location" onPress={locatePlayer} />
    </EmptyState>
  );
}

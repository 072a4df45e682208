import type { Court } from '@streetball/core/contract/courts';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { navigateBack } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { getCourtColor, SCREEN_MARGIN } from '../../ui/theme';

interface CourtPinnedHeaderProps {
  court: Court;
  /** True once the buttons of the full header have scrolled away. Until then, this is the status bar's background. */
  hasControls: boolean;
}

export function CourtPinnedHeader({ court, hasControls }: CourtPinnedHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Row
      gap={12}
      style={{
        position: 'absolute',
        top: 0,
        width: '100%',
        paddingHorizontal: SCREEN_MARGIN,
        paddingTop: insets.top,
        paddingBottom: hasControls ? 8 : 0,
        backgroundColor: getCourtColor(court.id),
      }}
    >
      {hasControls && (
        <>
          <IconButton label="Back" variant="overlay" icon={CaretLeftIcon} onPress={navigateBack} />
          <Text variant="heading" color="onColor" numberOfLines={1} maxFontSizeMultiplier={1.3} style={{ flex: 1 }}>
            {court.name}
          </Text>
        </>
      )}
    </Row>
  );
}

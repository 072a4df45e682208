import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';

interface SubmitFooterProps {
  label: string;
  /** Disables the button and says why. */
  refusalText: string | null;
  isLoading: boolean;
  onPress: () => void;
}

export function SubmitFooter({ refusalText, ...buttonProps }: SubmitFooterProps): ReactNode {
  return (
    <>
      {refusalText && (
        <Text variant="caption" align="center">
          {refusalText}
        </Text>
      )}
      <Button {...buttonProps} isDisabled={refusalText !== null} />
    </>
  );
}

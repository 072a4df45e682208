import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import type { ReactNode } from 'react';
import { usePlatform } from '../platform/platform';
import { IconButton } from './button';
import { showErrorToast } from './toast';

interface SharedLink {
  /** The screen's own path. The server has a public page at the same path. */
  path: string;
  message: string;
}

export function useShareLink(): (link: SharedLink) => void {
  const { sharing, apiUrl } = usePlatform();
  return ({ path, message }) => void sharing.shareLink({ message, url: apiUrl + path }).catch(showErrorToast);
}

export function ShareButton({ variant, ...link }: SharedLink & { variant?: 'overlay' }): ReactNode {
  const shareLink = useShareLink();
  return <IconButton label="Share" icon={ExportIcon} variant={variant} onPress={() => shareLink(link)} />;
}

import { useEffect, useState } from 'react';
import { useAccountStorage } from '../../api/account-storage';
import { usePlatform } from '../../platform/platform';

/** The unsent text of a channel's composer. It is persisted, so leaving the thread or the app does not lose it. */
export function useComposerText(channelId: string): [string, (text: string) => void] {
  const { errorReporter } = usePlatform();
  const storage = useAccountStorage();
  const [text, setText] = useState<string | null>(null);
  const storageKey = `chat-composer:${channelId}`;

  useEffect(() => {
    // Text that was typed while the stored value was loading takes precedence.
    storage.getItem(storageKey).then((stored) => setText((typed) => typed ?? stored), errorReporter.reportError);
  }, [storage, storageKey, errorReporter]);

  function updateText(nextText: string): void {
    setText(nextText);
    const write = nextText === '' ? storage.removeItem(storageKey) : storage.setItem(storageKey, nextText);
    write.catch(errorReporter.reportError);
  }
  return [text ?? '', updateText];
}

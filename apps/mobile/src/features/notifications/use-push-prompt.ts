import { DAY_MS } from '@streetball/core/rules/durations';
import { useAccountStorage } from '../../api/account-storage';
import { usePlatform } from '../../platform/platform';
import { useSheets } from '../../ui/sheets-provider';
import { usePushPermission } from './notifications-provider';

const LAST_PROMPT_TIME_KEY = 'push-prompt-time';
const PROMPT_INTERVAL_MS = 14 * DAY_MS;

/**
 * Returns a function to call after an action that others will respond to. It explains push before the system prompt,
 * which iOS shows only once. It does nothing after the system prompt was answered, or within 14 days of its last sheet.
 */
export function usePushPrompt(): () => void {
  const { getNow, errorReporter } = usePlatform();
  const storage = useAccountStorage();
  const { showConfirmation } = useSheets();
  const { permission, requestPermission } = usePushPermission();

  async function showPromptIfDue(): Promise<void> {
    if (permission !== 'undetermined') return;
    const nowMs = getNow().getTime();
    const lastPromptTime = await storage.getItem(LAST_PROMPT_TIME_KEY);
    if (lastPromptTime !== null && nowMs - Number(lastPromptTime) < PROMPT_INTERVAL_MS) return;
    await storage.setItem(LAST_PROMPT_TIME_KEY, String(nowMs));
    showConfirmation({
      title: 'Don’t miss the game',
      message:
        'Get a heads-up when someone replies, a time changes or a run is called off. You choose what you hear about.',
      confirmLabel: 'Turn on notifications',
      cancelLabel: 'Not now',
      onConfirm: requestPermission,
    });
  }

  return () => void showPromptIfDue().catch(errorReporter.reportError);
}

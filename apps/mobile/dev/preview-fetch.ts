import { getPreviewSettings, subscribeToPreviewSettings } from './preview-settings';

function waitForSettingsChange(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = subscribeToPreviewSettings(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** The browser's fetch, with the fault that the `apiFault` setting selects. */
export async function fetchWithSimulatedFault(url: string, init: RequestInit): Promise<Response> {
  while (getPreviewSettings().apiFault === 'pending') await waitForSettingsChange();
  if (getPreviewSettings().apiFault === 'serverError') {
    return Response.json({ code: 'internal_error', message: 'apiFault is serverError' }, { status: 500 });
  }
  return fetch(url, init);
}

import type { SharingAdapter } from '../src/platform/capabilities';
import { showToast } from '../src/ui/toast';

export const previewSharing: SharingAdapter = {
  shareLink: ({ url }) => Promise.resolve(showToast(`Share sheet: ${url}`)),
  shareViewAsImage: () => Promise.resolve(showToast('Share sheet: image')),
  shareJsonFile({ fileName, content }) {
    const href = URL.createObjectURL(new Blob([content], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    return Promise.resolve();
  },
};

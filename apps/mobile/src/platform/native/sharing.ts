import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { SharingAdapter } from '../capabilities';

export const nativeSharing: SharingAdapter = {
  async shareLink({ message, url }) {
    // Android ignores `url`.
    await Share.share(Platform.OS === 'ios' ? { message, url } : { message: `${message} ${url}` });
  },
  async shareJsonFile({ fileName, content }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async shareViewAsImage(view) {
    // iOS returns a path, Android a file URL.
    const location = await captureRef(view, { format: 'png' });
    const url = location.startsWith('file:') ? location : `file://${location}`;
    await shareAsync(url, { mimeType: 'image/png', UTI: 'public.png' });
  },
};

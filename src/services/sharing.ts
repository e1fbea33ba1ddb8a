import { shareAsync } from 'expo-sharing';

import { reserveCacheFile } from './files';
import type { Sharing } from './types';

export const sharing: Sharing = {
  async shareTextFile({ name, mimeType, text }) {
    const file = reserveCacheFile(name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  async sharePngImage({ name, base64 }) {
    const file = reserveCacheFile(name);
    file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
};

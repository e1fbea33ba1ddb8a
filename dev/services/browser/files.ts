import axios from 'axios';

import type { Files, PhotoPicker, Sharing } from '@/services/types';

const objectUrls = new Set<string>();
const downloadedUris = new Map<string, string>();

/** Returns an object URL that `files.clearCache` revokes. */
export function createCachedUrl(blob: Blob): string {
  const url = URL.createObjectURL(blob);
  objectUrls.add(url);
  return url;
}

function saveToDownloads(name: string, url: string): void {
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
}

export const files: Files = {
  async toFormPart({ uri, name, mimeType }) {
    return new File([await (await fetch(uri)).blob()], name, { type: mimeType });
  },
  async download(url, headers) {
    const uri =
      downloadedUris.get(url) ?? createCachedUrl((await axios.get<Blob>(url, { headers, responseType: 'blob' })).data);
    downloadedUris.set(url, uri);
    return uri;
  },
  async clearCache() {
    objectUrls.forEach((url) => URL.revokeObjectURL(url));
    objectUrls.clear();
    downloadedUris.clear();
  },
};

export const sharing: Sharing = {
  shareTextFile: async ({ name, mimeType, text }) =>
    saveToDownloads(name, createCachedUrl(new Blob([text], { type: mimeType }))),
  sharePngImage: async ({ name, base64 }) => saveToDownloads(name, `data:image/png;base64,${base64}`),
};

export const photoPicker: PhotoPicker = {
  pickPhoto: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { uri: createCachedUrl(file), name: file.name, mimeType: file.type } : null);
      };
      input.click();
    }),
};

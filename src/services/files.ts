import axios from 'axios';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { Files } from './types';

const DOWNLOAD_TIMEOUT_MS = 30_000;
/** iOS chooses the decoder of a local file by its extension, and media URLs have none. */
const EXTENSIONS: Record<string, string> = {
  'audio/mp4': '.m4a',
  'audio/x-m4a': '.m4a',
  'audio/mpeg': '.mp3',
  'audio/wav': '.wav',
  'image/jpeg': '.jpg',
};

function getMediaDirectory(): Directory {
  return new Directory(Paths.cache, 'media');
}

function createMediaSubdirectory(name: string): Directory {
  const directory = new Directory(getMediaDirectory(), name);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

/** Returns a file that does not exist yet and that `files.clearCache` deletes. */
export function reserveCacheFile(name: string): File {
  return new File(createMediaSubdirectory(randomUUID()), name.replace(/[^\p{L}\p{N}._ -]/gu, '_'));
}

/** Moves a file that a native module wrote into the media cache, and returns its new URI. */
export async function moveToCache(uri: string, name: string): Promise<string> {
  const destination = reserveCacheFile(name);
  await new File(uri).move(destination);
  return destination.uri;
}

export const files: Files = {
  // React Native's XMLHttpRequest streams a part of this shape from the disk. Its types declare only Blob.
  toFormPart: async ({ uri, name, mimeType }) => ({ uri, name, type: mimeType }) as unknown as Blob,
  async download(url, headers) {
    const directory = createMediaSubdirectory(await digestStringAsync(CryptoDigestAlgorithm.SHA256, url));
    const [cachedFile] = directory.list();
    if (cachedFile) return cachedFile.uri;
    const response = await axios.get<ArrayBuffer>(url, {
      headers,
      responseType: 'arraybuffer',
      timeout: DOWNLOAD_TIMEOUT_MS,
    });
    const file = new File(directory, `content${EXTENSIONS[String(response.headers['content-type'])] ?? ''}`);
    file.write(new Uint8Array(response.data));
    return file.uri;
  },
  async clearCache() {
    const directory = getMediaDirectory();
    if (directory.exists) directory.delete();
  },
};

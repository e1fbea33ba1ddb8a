import { fileContents } from '@test/fakes/expoFileSystem';
import axios from 'axios';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

import { files } from './files';
import { photoPicker } from './pickers/photoPicker';
import { sharing } from './sharing';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/expoFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  randomUUID: () => 'uuid',
  digestStringAsync: async (_algorithm: string, text: string) => `digest-${text.at(-1)}`,
}));

const CLIP_URL = 'http://127.0.0.1/audio/1';
const getSpy = jest.spyOn(axios, 'get');

beforeEach(() => {
  fileContents.clear();
  getSpy.mockReset().mockResolvedValue({ data: new ArrayBuffer(4), headers: { 'content-type': 'audio/mp4' } });
});

describe('files', () => {
  test('a download gets the extension of its content type', async () => {
    expect(await files.download(CLIP_URL, {})).toBe('file:///cache/media/digest-1/content.m4a');
  });

  test('a download sends the headers', async () => {
    await files.download(CLIP_URL, { Authorization: 'Bearer token' });

    expect(getSpy.mock.lastCall?.[1]?.headers).toEqual({ Authorization: 'Bearer token' });
  });

  test('a URL is downloaded once', async () => {
    await files.download(CLIP_URL, {});
    await files.download(CLIP_URL, {});

    expect(getSpy).toHaveBeenCalledTimes(1);
  });

  test('a failed download caches nothing', async () => {
    getSpy.mockRejectedValue(new Error('Network Error'));

    await expect(files.download(CLIP_URL, {})).rejects.toThrow('Network Error');
    expect(fileContents.size).toBe(0);
  });

  test('clearCache deletes downloads and shared files', async () => {
    await files.download(CLIP_URL, {});
    await sharing.sharePngImage({ name: 'invite.png', base64: 'AAAA' });

    await files.clearCache();

    expect(fileContents.size).toBe(0);
  });

  test('clearCache accepts an empty cache', async () => {
    await expect(files.clearCache()).resolves.toBeUndefined();
  });

  test('a form part has the shape that React Native uploads', async () => {
    const part = await files.toFormPart({ uri: 'file:///a.m4a', name: 'a.m4a', mimeType: 'audio/mp4' });

    expect(part).toEqual({ uri: 'file:///a.m4a', name: 'a.m4a', type: 'audio/mp4' });
  });
});

describe('sharing', () => {
  test('a shared file name keeps its letters and loses its path separators', async () => {
    await sharing.shareTextFile({ name: '../Лада.gpx', mimeType: 'application/gpx+xml', text: '<gpx/>' });

    expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/media/uuid/.._Лада.gpx', {
      mimeType: 'application/gpx+xml',
    });
  });

  test('an image is decoded from base64', async () => {
    await sharing.sharePngImage({ name: 'invite.png', base64: 'AAAA' });

    expect([...fileContents.values()]).toEqual([{ content: 'AAAA', encoding: 'base64' }]);
  });
});

describe('photoPicker', () => {
  test('moves the photo into the media cache', async () => {
    fileContents.set('file:///picked.png', { content: 'png' });
    const assets = [{ uri: 'file:///picked.png', mimeType: 'image/png', width: 1, height: 1 }];
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

    expect(await photoPicker.pickPhoto()).toEqual({
      uri: 'file:///cache/media/uuid/photo.png',
      name: 'photo.png',
      mimeType: 'image/png',
    });
  });

  test('returns null when the user cancels', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await photoPicker.pickPhoto()).toBeNull();
  });
});

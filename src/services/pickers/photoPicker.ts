import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

import { moveToCache } from '../files';
import type { PhotoPicker } from '../types';

/** The system's picker hands over one photo, so it needs no library permission. */
export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsEditing: true,
      aspect: [1, 1],
      quality: 0.8,
      // Converts HEIC to JPEG.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const photo = assets?.[0];
    if (!photo) return null;
    const mimeType = photo.mimeType ?? 'image/jpeg';
    const name = `photo.${mimeType.split('/')[1]}`;
    return { uri: await moveToCache(photo.uri, name), name, mimeType };
  },
};

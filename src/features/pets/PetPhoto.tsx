import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorText, type ErrorTexts } from '@/api/errors';
import type { Device } from '@/api/types';
import { Button } from '@/components/Button';
import { useConfirm } from '@/components/confirmation';
import { FieldError } from '@/components/TextField';
import { showToast } from '@/components/toast';
import { DeviceAvatar } from '@/features/devices/DeviceAvatar';
import { useServices } from '@/services/ServicesProvider';
import { useIsOnline } from '@/stores/connectivity';
import { space } from '@/theme';

import { useSetPetPhoto } from './queries';

const PHOTO_SIZE = 144;
const TOO_LARGE_TEXT = 'That photo is too large. Choose one under 15 MB and 50 megapixels.';

const ERROR_TEXTS: ErrorTexts = {
  invalid_photo: "That file isn't a photo we can read. Choose a JPEG, PNG or WebP.",
  photo_too_large: TOO_LARGE_TEXT,
  request_entity_too_large: TOO_LARGE_TEXT,
};

function PhotoButtons({ device }: { device: Device }): ReactNode {
  const { photoPicker } = useServices();
  const confirm = useConfirm();
  const setPhoto = useSetPetPhoto(device.id);
  const isDisabled = !useIsOnline() || setPhoto.isPending;

  async function choosePhoto(): Promise<void> {
    const photo = await photoPicker.pickPhoto().catch(() => showToast("Your photos didn't open. Try again.", 'danger'));
    if (photo) setPhoto.mutate(photo);
  }

  async function removePhoto(): Promise<void> {
    const message = `${device.name} is shown with a paw print instead.`;
    if (await confirm({ title: 'Remove the photo?', message, confirmLabel: 'Remove', isDestructive: true })) {
      setPhoto.mutate(null);
    }
  }

  return (
    <>
      <View style={styles.buttons}>
        <Button
          label={device.photoUrl ? 'Change photo' : 'Add a photo'}
          icon="image"
          variant="plain"
          isLoading={setPhoto.isPending}
          isDisabled={isDisabled}
          onPress={choosePhoto}
        />
        {device.photoUrl && (
          <Button label="Remove photo" icon="trash" variant="plain" isDisabled={isDisabled} onPress={removePhoto} />
        )}
      </View>
      {setPhoto.error && <FieldError text={getErrorText(setPhoto.error, ERROR_TEXTS)} />}
    </>
  );
}

/** A change is saved at once, independently of the form around it. */
export function PetPhoto({ device }: { device: Device }): ReactNode {
  return (
    <View style={styles.photo}>
      <DeviceAvatar device={device} size={PHOTO_SIZE} />
      {device.role === 'owner' && <PhotoButtons device={device} />}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockError, mockRoute } from '@test/mockApi';
import { PET_PATH, renderPetScreen } from '@test/petFactories';
import { pressButton } from '@test/userActions';

const PROFILE_PATH = `${PET_PATH}/pet-profile`;

function mockProfile(species = 'Dog') {
  const profile = { deviceId: 'pet-1', petName: 'Pixel', species, photoUrl: null };
  mockRoute('get', PROFILE_PATH, profile);
  return mockRoute('put', PROFILE_PATH, profile);
}

test('saves a new name and a typed species', async () => {
  const putProfile = mockProfile();
  await renderPetScreen('pet-profile');
  fireEvent.changeText(await screen.findByLabelText('Name'), ' Biscuit ');
  fireEvent.press(screen.getByRole('radio', { name: 'Other' }));
  fireEvent.changeText(await screen.findByLabelText('Kind of animal'), 'Ferret');

  await pressButton('Save');

  await waitFor(() => expect(putProfile.mock.calls[0]?.[0].body).toEqual({ petName: 'Biscuit', species: 'Ferret' }));
});

test('shows an uncommon species in the text field', async () => {
  mockProfile('Rabbit');

  await renderPetScreen('pet-profile');

  expect(await screen.findByLabelText('Kind of animal')).toHaveDisplayValue('Rabbit');
});

test('requires the kind of animal after "Other"', async () => {
  mockProfile();
  await renderPetScreen('pet-profile');
  fireEvent.press(await screen.findByRole('radio', { name: 'Other' }));

  await pressButton('Save');

  expect(await screen.findByText('Enter the kind of animal.')).toBeOnTheScreen();
});

test('keeps the input after a failed save', async () => {
  mockProfile();
  mockError('put', PROFILE_PATH, 500, 'internal_error');
  await renderPetScreen('pet-profile');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Biscuit');

  await pressButton('Save');

  await screen.findByText('Not saved');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Biscuit');
});

test('names the limits after a photo is refused', async () => {
  mockProfile();
  mockError('put', `${PROFILE_PATH}/photo`, 422, 'photo_too_large');
  await renderPetScreen('pet-profile');

  await pressButton('Add a photo');

  expect(await screen.findByText(/under 15 MB and 50 megapixels/)).toBeOnTheScreen();
});

test('removes the photo after a confirmation', async () => {
  mockProfile();
  const deletePhoto = mockRoute('delete', `${PROFILE_PATH}/photo`, {});
  await renderPetScreen('pet-profile', { photoUrl: `${PET_PATH}/photos/photo-1` });

  await pressButton('Remove photo');
  await pressButton('Remove');

  await waitFor(() => expect(deletePhoto).toHaveBeenCalledTimes(1));
});

test('is read-only for a viewer', async () => {
  mockProfile();

  await renderPetScreen('pet-profile', { role: 'viewer' });

  await screen.findByText('Dog');
  expect(screen.queryByRole('button', { name: /Save|photo/ })).toBeNull();
});

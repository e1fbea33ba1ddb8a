import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Device } from '@/api/types';
import { mockCommands } from '@test/commandMocks';
import { createCommand, createDevice } from '@test/factories';
import type { FakeServices } from '@test/fakes/services';
import { mockError, mockRoute } from '@test/mockApi';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

import type { ClassSlot } from './queries';

const API_PATH = '/devices/watch-1/class-slots';
const MORNING: ClassSlot = {
  id: 'slot-1',
  deviceId: 'watch-1',
  days: [1, 2, 3, 4, 5],
  start: '08:00',
  end: '12:00',
  enabled: true,
};

function renderClassMode(slots: ClassSlot[], fields: Partial<Device> = {}): Promise<FakeServices> {
  mockRoute('get', API_PATH, slots);
  return renderApp('/devices/watch-1/class-mode', { devices: [createDevice({ type: 'watch', ...fields })] });
}

afterEach(() => jest.restoreAllMocks());

test('acceptance check 8: a saved slot shows as enabled while its command is queued', async () => {
  const request = mockRoute('post', API_PATH, () => {
    mockRoute('get', API_PATH, [MORNING]);
    mockCommands('watch-1', [createCommand({ kind: 'classMode' })]);
    return MORNING;
  });
  await renderClassMode([]);

  await pressButton('Add class time');
  await pressButton('Save');

  expect(await screen.findByRole('switch', { name: '08:00–12:00, Mon–Fri' })).toBeChecked();
  expect(screen.getByText('Sending to the watch…')).toBeOnTheScreen();
  expect(request.mock.lastCall?.[0].body).toEqual({ days: [1, 2, 3, 4, 5], start: '08:00', end: '12:00' });
});

test.each([
  ['Ends', '12:30', 'The end must be later than the start.'],
  ['Starts', '11:00', 'This overlaps 08:00–12:00, Mon–Fri.'],
])('refuses %s %s inline', async (field, time, text) => {
  const services = await renderClassMode([MORNING]);
  await pressButton('Add class time');

  await pressButton(new RegExp(`^${field}`));
  services.pickDateTime(time);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('an edited slot does not overlap itself', async () => {
  const request = mockRoute('patch', `${API_PATH}/slot-1`, MORNING);
  await renderClassMode([MORNING]);
  await pressButton(/^Edit 08:00/);

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Friday' }));
  await pressButton('Save');

  await waitFor(() => expect(request.mock.lastCall?.[0].body).toMatchObject({ days: [1, 2, 3, 4] }));
});

test('refuses a fifth slot with a limit message', async () => {
  await renderClassMode([1, 2, 3, 4].map((day) => ({ ...MORNING, id: `slot-${day}`, days: [day] })));

  await pressButton('Add class time');

  expect(await screen.findByText(/You can save up to 4 class times/)).toBeOnTheScreen();
});

test('a switch returns to its position when the save fails', async () => {
  mockError('patch', `${API_PATH}/slot-1`, 500, 'internal_error');
  await renderClassMode([MORNING]);

  fireEvent.press(await screen.findByRole('switch'));

  await screen.findByText('Something went wrong. Try again.');
  await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
});

test.each([
  ['acked', 'The watch only shows the time'],
  ['expired', "The watch doesn't have this schedule yet"],
] as const)("describes an active slot in the watch's zone when the sync is %s", async (state, text) => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-11T00:00:00Z'));
  mockCommands('watch-1', [createCommand({ kind: 'classMode', state })]);

  await renderClassMode([MORNING], { timeZone: 'Asia/Tokyo' });

  expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(screen.getByText('In class until 12:00')).toBeOnTheScreen();
});

test('a viewer sees the slots and no control', async () => {
  await renderClassMode([MORNING], { role: 'viewer' });

  expect(await screen.findByText('08:00–12:00')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
  expect(screen.queryByRole('button', { name: /Add|Edit/ })).toBeNull();
});

test('explains that a collar has no class mode', async () => {
  await renderApp('/devices/pet-1/class-mode', { devices: [createDevice({ type: 'pet' })] });

  expect(await screen.findByText("This collar doesn't have this feature.")).toBeOnTheScreen();
});

test('says when the watch lacks its time zone', async () => {
  mockCommands('watch-1', [createCommand({ kind: 'syncTimeZone', state: 'expired' })]);

  await renderClassMode([MORNING]);

  expect(await screen.findByText('Time zone · Not on the watch yet')).toBeOnTheScreen();
});

import { screen, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg from 'react-native-svg';

import { createDevice } from '@test/factories';
import { mockError, mockRoute } from '@test/mockApi';
import { renderApp } from '@test/renderApp';
import { INVITE, RECEIVED_INVITE } from '@test/sharingFactories';
import { fillField, pressButton } from '@test/userActions';

const AS_OWNER = { devices: [createDevice({ type: 'watch' })] };
const SHARED_WATCH = createDevice({ type: 'watch', role: 'viewer' });
const CARD_URL = '/devices/watch-1/invites/invite-1';

beforeEach(() => {
  mockRoute('get', '/devices/watch-1/invites', [INVITE]);
  mockRoute('get', '/invites', [RECEIVED_INVITE]);
});

describe('the owner', () => {
  test('gets the card after inviting a typed address', async () => {
    const route = mockRoute('post', '/devices/watch-1/invites', INVITE, 201);
    await renderApp('/devices/watch-1/invites/new', AS_OWNER);

    await fillField('Their e-mail or phone number', ' Tom@Example.com ');
    await pressButton('Send invite');

    expect(await screen.findByText('For tom@example.com')).toBeOnTheScreen();
    expect(route.mock.lastCall?.[0].body).toEqual({ emailOrPhone: 'tom@example.com' });
  });

  test('sees the viewer limit beside the field', async () => {
    mockError('post', '/devices/watch-1/invites', 409, 'viewer_limit');
    await renderApp('/devices/watch-1/invites/new', AS_OWNER);

    await fillField('Their e-mail or phone number', 'tom@example.com');
    await pressButton('Send invite');

    expect(await screen.findByText(/already has 20 co-guardians/)).toBeOnTheScreen();
  });

  test('sees the deep link as a QR code', async () => {
    await renderApp(CARD_URL, AS_OWNER);

    await screen.findByLabelText('Invite card with a QR code');

    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe('keepsight://invites/invite-1');
  });

  test('shares the card as a PNG', async () => {
    const services = await renderApp(CARD_URL, AS_OWNER);
    const [card] = (await screen.findByLabelText('Invite card with a QR code')).findAllByType(Svg);
    jest.spyOn(card?.instance as Svg, 'toDataURL').mockImplementation((callback) => callback('cG5n'));

    await pressButton('Share card');

    expect(services.sharing.sharePngImage).toHaveBeenCalledWith({ name: 'keepsight-invite.png', base64: 'cG5n' });
  });

  test('withdraws an invite after a confirmation', async () => {
    const route = mockRoute('delete', CARD_URL, {});
    await renderApp(CARD_URL, AS_OWNER);

    await pressButton('Withdraw');
    await pressButton('Withdraw');

    await waitFor(() => expect(route).toHaveBeenCalledTimes(1));
  });
});

test.each(['new', 'invite-1'])('a viewer gets no invite screen from the link invites/%s', async (segment) => {
  await renderApp(`/devices/watch-1/invites/${segment}`, { devices: [SHARED_WATCH] });

  expect(await screen.findByText('Only the owner can invite')).toBeOnTheScreen();
});

describe('the invitee', () => {
  test('accepts from the device list and reaches the device', async () => {
    mockRoute('post', '/invites/invite-1/accept', SHARED_WATCH);
    await renderApp('/', { devices: [] });
    await pressButton(/Tom invited you/);
    mockRoute('get', '/devices', [SHARED_WATCH]);

    await pressButton('Accept');

    expect(await screen.findByRole('button', { name: 'Locate now' })).toBeOnTheScreen();
  });

  test('declines after a confirmation', async () => {
    const route = mockRoute('delete', '/invites/invite-1', {});
    await renderApp('/invites/invite-1');

    await pressButton('Decline');
    await pressButton('Decline');

    await waitFor(() => expect(route).toHaveBeenCalledTimes(1));
  });

  test('learns why a link is not available', async () => {
    await renderApp('/invites/invite-2');

    expect(await screen.findByText("This invite isn't available")).toBeOnTheScreen();
  });

  test('is not told that a link is unavailable while offline', async () => {
    await renderApp('/invites/invite-1', { isOnline: false });

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });
});

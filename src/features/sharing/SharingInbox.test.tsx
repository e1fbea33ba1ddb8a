import { screen } from '@testing-library/react-native';

import { mockError, mockRoute } from '@test/mockApi';
import { renderApp } from '@test/renderApp';
import { ACCESS_REQUEST } from '@test/sharingFactories';
import { pressButton } from '@test/userActions';

beforeEach(() => mockRoute('get', '/access-requests', [ACCESS_REQUEST]));

function answerWithEmptyInbox(): object {
  mockRoute('get', '/access-requests', []);
  return {};
}

test("names the requester's proven address before an approval", async () => {
  await renderApp('/');

  await pressButton('Approve');

  expect(await screen.findByText(/approve only if you know tom@example.com/)).toBeOnTheScreen();
});

test('confirms an approval', async () => {
  mockRoute('post', '/access-requests/request-1/approve', answerWithEmptyInbox);
  await renderApp('/');

  await pressButton('Approve');
  await pressButton('Give access');

  expect(await screen.findByText('Tom is now a co-guardian')).toBeOnTheScreen();
});

test('confirms a refusal', async () => {
  mockRoute('delete', '/access-requests/request-1', answerWithEmptyInbox);
  await renderApp('/');

  await pressButton('Decline');

  expect(await screen.findByText('Request declined')).toBeOnTheScreen();
});

test('explains an approval that exceeds the viewer limit', async () => {
  mockError('post', '/access-requests/request-1/approve', 409, 'viewer_limit');
  await renderApp('/');

  await pressButton('Approve');
  await pressButton('Give access');

  expect(await screen.findByText(/already has 20 co-guardians/)).toBeOnTheScreen();
});

test('keeps a long inbox from pushing the devices off the screen', async () => {
  const requests = Array.from({ length: 5 }, (_, index) => ({ ...ACCESS_REQUEST, id: `request-${index}` }));
  mockRoute('get', '/access-requests', requests);

  await renderApp('/');

  expect(await screen.findByRole('button', { name: 'See 3 more' })).toBeOnTheScreen();
});

import { getDeviceThread, holdRecordButton, postText, typeAndSend } from './chat-actions';
import { expect, test } from './support';

test('a held recording reaches the watch', async ({ page, app, account }) => {
  const watch = await account.createDevice('watch');
  await app.open(`/devices/${watch.id}/chat`);

  await holdRecordButton(page, '0:02');
  await page.mouse.up();

  await expect(page.getByText(/· Delivered$/)).toBeVisible();
  await expect(page.getByRole('timer')).toBeHidden();
  expect((await watch.simulator.getState()).receivedClipDurationsS).toEqual([expect.closeTo(3, -0.6)]);
});

test('sliding left cancels a recording', async ({ page, app, account }) => {
  const watch = await account.createDevice('watch');
  await app.open(`/devices/${watch.id}/chat`);
  await holdRecordButton(page, '0:01');

  await page.mouse.move(100, 800, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByText('Hold to record, up to 60 s')).toBeVisible();
  await expect(page.getByText('No messages yet')).toBeVisible();
});

test('a recording stops at 60 s and reaches the watch in four parts', async ({ page, app, account }) => {
  test.slow();
  const watch = await account.createDevice('watch');
  await app.open(`/devices/${watch.id}/chat`);

  await page.getByRole('button', { name: 'Record a voice message' }).click();

  await expect(page.getByText(/· Delivered$/)).toBeVisible({ timeout: 80_000 });
  expect((await watch.simulator.getState()).receivedClipDurationsS).toEqual(Array(4).fill(expect.closeTo(15, 0)));
});

test('a clip from the watch appears at once and plays', async ({ page, app, account }) => {
  const watch = await account.createDevice('watch');
  await app.open(`/devices/${watch.id}/chat`);
  await expect(page.getByText('No messages yet')).toBeVisible();

  await watch.simulator.perform({ kind: 'sendVoice', durationS: 4 });
  await page.getByRole('button', { name: 'Play voice message, 4 s' }).click({ timeout: 5000 });

  await expect(page.getByRole('button', { name: 'Stop voice message' })).toContainText(/0:0[123]/);
  await expect(page.getByRole('button', { name: 'Play voice message' })).toBeVisible();
});

test('reading the thread clears the unread count on Device Home', async ({ page, app, account }) => {
  const watch = await account.createDevice('watch');
  await watch.simulator.perform({ kind: 'sendVoice', durationS: 2 });
  await app.open(`/devices/${watch.id}`);

  await page.getByRole('button', { name: 'Voice chat, 1 unread' }).click();
  await expect(page.getByRole('button', { name: 'Play voice message' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Voice chat, Just now' })).toBeVisible();
});

test('text typed offline survives a restart and reaches the watch once', async ({ page, app, account }) => {
  const watch = await account.createDevice('watch');
  await app.open(`/devices/${watch.id}/chat`);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await page.waitForFunction(() => localStorage.getItem('keepsight.queries')?.includes('"messages"'));
  await app.setOffline(true);
  await typeAndSend(page, 'Grandma picks you up');
  await page.reload();
  await expect(page.getByText(/Waiting for connection/)).toBeVisible();

  await app.setOffline(false);

  await expect(page.getByText(/· Delivered$/)).toBeVisible();
  expect((await watch.simulator.getState()).receivedTexts).toEqual(['Grandma picks you up']);
});

test('an offline watch gets its messages in order when it reconnects', async ({ page, app, account }) => {
  const watch = await account.createDevice('watch');
  await watch.simulator.update({ isOnline: false });
  await app.open(`/devices/${watch.id}/chat`);
  await expect(page.getByText('Offline · gets messages when back online')).toBeVisible();
  await typeAndSend(page, 'First');
  await typeAndSend(page, 'Second');
  await expect(page.getByText(/· Sent$/)).toHaveCount(2);

  await watch.simulator.update({ isOnline: true });

  await expect(page.getByText(/· Delivered$/)).toHaveCount(2);
  expect((await watch.simulator.getState()).receivedTexts).toEqual(['First', 'Second']);
});

test('scrolling up loads every older page into a virtualized list', async ({ page, app, account }) => {
  const watch = await account.createDevice('watch');
  await watch.simulator.update({ isOnline: false });
  const thread = await getDeviceThread(account, watch);
  for (let index = 1; index <= 160; index += 1) await postText(account, thread.id, `Note ${index}`);
  await app.open(`/threads/${thread.id}`);
  await expect(page.getByText('Note 160', { exact: true })).toBeInViewport();

  await expect(async () => {
    await page.getByTestId('message-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByText('Note 1', { exact: true })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });

  await expect.poll(() => page.getByTestId('message').count()).toBeLessThan(100);
});

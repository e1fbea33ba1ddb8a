import { expect, HOME, test } from './support';

test('a bound tracker reports the coordinate that it jumps to', async ({ account }) => {
  const car = await account.createDevice('vehicle');

  await car.simulator.jumpTo({ lat: HOME.lat + 0.001, lon: HOME.lon });

  await expect.poll(async () => (await account.getDevice(car.id)).lastPosition?.lat).toBeCloseTo(50.001, 5);
});

test('a collar without coverage is offline', async ({ account }) => {
  const collar = await account.createDevice('pet');

  await collar.simulator.update({ isOnline: false });

  expect((await account.getDevice(collar.id)).online).toBe(false);
});

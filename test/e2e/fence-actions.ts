import { expect, type Page } from '@playwright/test';

import type { Account } from './support';

interface Offset {
  x: number;
  y: number;
}

/** Pixels from the device's marker. */
export const GARDEN_OFFSETS: Offset[] = [
  { x: -70, y: -55 },
  { x: 50, y: -65 },
  { x: 85, y: 15 },
  { x: 15, y: 70 },
  { x: -80, y: 40 },
];

export async function getHandleCenter(page: Page, name: string): Promise<Offset> {
  const handle = page.getByRole('button', { name, exact: true });
  await handle.hover();
  const { x, y, width, height } = (await handle.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

export async function dragHandle(page: Page, name: string, offset: Offset): Promise<void> {
  const { x, y } = await getHandleCenter(page, name);
  await page.mouse.down();
  await page.mouse.move(x + offset.x, y + offset.y, { steps: 8 });
  await page.mouse.up();
}

/** Replaces the circle of a new fence with a polygon around its center. */
export async function drawPolygon(page: Page, offsets: Offset[]): Promise<void> {
  const center = await getHandleCenter(page, 'Center');
  await page.getByRole('radio', { name: 'Polygon' }).click();
  for (const [index, { x, y }] of offsets.entries()) {
    await page.mouse.click(center.x + x, center.y + y);
    await expect(page.getByText(`${index + 1} of 20`)).toBeVisible();
  }
}

export async function createFences(account: Account, deviceId: string): Promise<void> {
  const fences = [
    { name: 'Home', shape: 'circle', points: [[50, 10]], radiusM: 300, onEnter: true },
    {
      name: 'Work',
      shape: 'rect',
      points: [
        [50.006, 10.009],
        [50.002, 10.017],
      ],
      schedule: { days: [1, 2, 3, 4, 5], start: '22:00', end: '06:00' },
    },
    {
      name: 'Дача у озера, где мы проводим каждое лето',
      shape: 'polygon',
      points: [
        [50.005, 9.985],
        [50.006, 9.991],
        [50.002, 9.993],
        [49.999, 9.988],
        [50.002, 9.983],
      ],
      active: false,
    },
  ];
  for (const fence of fences) {
    await account.api.post(`/devices/${deviceId}/fences`, { onEnter: false, onExit: true, ...fence });
  }
}

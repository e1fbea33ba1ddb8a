import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

import { dependencies } from '../../../package.json';
import licenses from './licenses.json';

test('lists every dependency (regenerate with `npx tsx scripts/generate-licenses.ts`)', () => {
  expect(licenses.map(({ name }) => name)).toEqual(Object.keys(dependencies));
});

test('opens the text of a license from About', async () => {
  await renderApp('/settings/about');

  await pressButton('Open-source licenses');
  await pressButton(/@date-fns\/tz/);

  expect(await screen.findByText(/Permission is hereby granted/)).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { emitLink } from '@/test/device';
import { pressButton } from '@/test/pressButton';
import { quitApp } from '@/test/quitApp';
import { renderApp } from '@/test/renderApp';

test('returns to Pipeline from the screen of a launch link', async () => {
  await renderApp({ path: 'reminders' });

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Pipeline' })).toBeOnTheScreen();
});

test('opens Pipeline for an unknown launch link', async () => {
  await renderApp({ path: 'unknown/path' });

  expect(await screen.findByRole('heading', { name: 'Pipeline' })).toBeOnTheScreen();
});

test('does not reopen a handled link when the app mounts again', async () => {
  await renderApp();
  await screen.findByRole('heading', { name: 'Pipeline' });
  await emitLink('reminders');
  await quitApp();

  await renderApp();

  expect(await screen.findByRole('heading', { name: 'Pipeline' })).toBeOnTheScreen();
});

import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { emitLink, setPlatform } from '@/test/device';
import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';

// Jest resolves the iOS implementation, which ignores its listeners.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

async function openNameSheet() {
  const { user } = await renderApp({ path: 'settings' });
  await pressButton(/^Your name/);
  return user;
}

async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('hides the screen below it from screen readers', async () => {
  await openNameSheet();

  expect(screen.queryByRole('heading', { name: 'Settings' })).not.toBeOnTheScreen();
});

test('does not cover a screen that a link opens', async () => {
  await openNameSheet();

  await emitLink('reminders');

  expect(await screen.findByRole('heading', { name: 'Reminders' })).toBeOnTheScreen();
});

describe('Android back', () => {
  beforeEach(() => setPlatform('android'));

  test('closes the sheet instead of its screen', async () => {
    await openNameSheet();

    await pressAndroidBack();

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('closes the screen once the sheet is closed', async () => {
    await openNameSheet();
    await pressAndroidBack();

    await pressAndroidBack();

    expect(await screen.findByRole('heading', { name: 'Pipeline' })).toBeOnTheScreen();
  });

  test('asks before discarding edits', async () => {
    const user = await openNameSheet();
    await user.paste(screen.getByLabelText('Name'), 'Dana R.');

    await pressAndroidBack();

    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });

  test('closes only the topmost sheet', async () => {
    const user = await openNameSheet();
    await user.paste(screen.getByLabelText('Name'), 'Dana R.');
    await pressAndroidBack();

    await pressAndroidBack();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dana R.');
  });
});

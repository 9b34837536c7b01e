import { screen } from '@testing-library/react-native';

import type { NotificationPermission } from '@/services/push';
import { advanceTime } from '@/test/clock';
import { setAppState } from '@/test/device';
import { createMockPushService } from '@/test/fakes/push';
import { renderApp } from '@/test/renderApp';

const DENIED_MESSAGE = 'Notifications are off. Reminders will only show in the app.';

async function renderPipeline(permission: NotificationPermission) {
  const push = createMockPushService(permission);
  const { user } = await renderApp({ services: { push } });
  await screen.findByRole('button', { name: 'Turn on' });
  return { user, push };
}

test('does not request permission at startup', async () => {
  const { push } = await renderPipeline('undetermined');

  expect(push.requestPermission).not.toHaveBeenCalled();
});

test('says that reminders only show in the app when permission is denied', async () => {
  await renderPipeline('denied');

  expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
});

test('disappears when the user grants permission', async () => {
  const { user } = await renderPipeline('undetermined');

  await user.press(screen.getByRole('button', { name: 'Turn on' }));
  await advanceTime(100);

  expect(screen.queryByRole('button', { name: 'Turn on' })).toBeNull();
});

test('disappears after permission is granted in the system settings', async () => {
  const { push } = await renderPipeline('denied');
  await setAppState('background');
  push.getPermission.mockResolvedValue('granted');

  await setAppState('active');
  await advanceTime(100);

  expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
});

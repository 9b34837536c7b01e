import { screen } from '@testing-library/react-native';

import { buildAccount, buildStaff } from '@/test/factories/account';
import { buildLead } from '@/test/factories/leads';
import { buildReminder } from '@/test/factories/reminders';
import { confirmPickerValue } from '@/test/fakes/FakeDateTimePicker';
import { createMockPushService } from '@/test/fakes/push';
import { buildFieldErrors, buildPage, getRequestBodies, mockApi } from '@/test/mockApi';
import { mockLeads } from '@/test/mockLeads';
import { pressButton } from '@/test/pressButton';
import { renderApp, type RenderAppOptions } from '@/test/renderApp';

const REMINDER_URL = '/leads/lead-1/reminder';

function renderReminders(reminders = [buildReminder()], options: RenderAppOptions = {}) {
  mockApi.onGet('/reminders').reply(200, buildPage(reminders));
  return renderApp({ path: 'reminders', ...options });
}

async function openSnoozeSheet(options?: RenderAppOptions) {
  mockApi.onPut(REMINDER_URL).reply(200, buildReminder());
  const { user } = await renderReminders([buildReminder()], options);
  await user.press(await screen.findByRole('button', { name: 'Snooze' }));
  return user;
}

test('shows an empty state without reminders', async () => {
  await renderReminders([]);

  expect(await screen.findByText('No reminders')).toBeOnTheScreen();
});

test.each([
  ['2026-12-20T14:00:00Z', 'Due now', 'Overdue since Dec 20'],
  ['2027-01-08T14:00:00Z', 'Due now', 'Overdue since Fri'],
  ['2027-01-11T11:30:00Z', 'Due now', 'Due since 6:30 AM'],
  ['2027-01-12T02:00:00Z', 'Later today', 'Today, 9:00 PM'],
  ['2027-01-14T14:00:00Z', 'Upcoming', 'Thu, 9:00 AM'],
  ['2027-01-18T14:00:00Z', 'Upcoming', 'Jan 18, 9:00 AM'],
])('lists a reminder due at %s under "%s" as "%s"', async (dueAt, sectionTitle, badgeLabel) => {
  await renderReminders([buildReminder({ dueAt })]);

  expect(await screen.findByRole('heading', { name: sectionTitle })).toBeOnTheScreen();
  expect(screen.getByText(badgeLabel)).toBeOnTheScreen();
});

test('removes a reminder from the list after Done', async () => {
  mockApi.onPost('/reminders/reminder-1/complete').reply(200, buildReminder({ done: true }));
  const { user } = await renderReminders();
  const doneButton = await screen.findByRole('button', { name: 'Done' });
  mockApi.onGet('/reminders').reply(200, buildPage([]));

  await user.press(doneButton);

  expect(await screen.findByText('No reminders')).toBeOnTheScreen();
});

test.each([
  [/In an hour/, '2027-01-11T13:00:00.000Z'],
  [/Tomorrow/, '2027-01-12T14:00:00.000Z'],
  [/In 2 days/, '2027-01-13T14:00:00.000Z'],
  [/In a week/, '2027-01-18T14:00:00.000Z'],
])('snoozes with the preset %s until %s', async (name, dueAt) => {
  const user = await openSnoozeSheet();

  await user.press(screen.getByRole('button', { name }));

  expect(getRequestBodies('put', REMINDER_URL)).toEqual([{ dueAt }]);
});

test('reads a picked date and time in the time zone of the business', async () => {
  const user = await openSnoozeSheet();

  await user.press(screen.getByRole('button', { name: 'Pick a date and time' }));
  await confirmPickerValue('2027-03-15');
  await confirmPickerValue('16:30');

  await screen.findByText('Reminder set: Mon, Mar 15 at 4:30 PM');
  expect(getRequestBodies('put', REMINDER_URL)).toEqual([{ dueAt: '2027-03-15T20:30:00.000Z' }]);
});

test('shows why the server refused a time', async () => {
  const user = await openSnoozeSheet();
  mockApi.onPut(REMINDER_URL).reply(422, buildFieldErrors({ dueAt: 'That time has passed.' }));

  await user.press(screen.getByRole('button', { name: /In an hour/ }));

  expect(await screen.findByText('That time has passed.')).toBeOnTheScreen();
});

test('requests an undetermined notification permission after setting a reminder', async () => {
  const push = createMockPushService('undetermined');
  const user = await openSnoozeSheet({ services: { push } });

  await user.press(screen.getByRole('button', { name: /Tomorrow/ }));

  await screen.findByText('Reminder set: Tomorrow at 9:00 AM');
  expect(push.requestPermission).toHaveBeenCalledTimes(1);
});

test('offers read-only staff neither Done nor Snooze', async () => {
  await renderReminders([buildReminder()], { member: buildStaff({ isReadOnly: true }) });

  await screen.findByText('Priya Raman');
  expect(screen.queryByRole('button', { name: /Done|Snooze/ })).toBeNull();
});

test('omits the instructions from the empty state for read-only staff', async () => {
  await renderReminders([], { member: buildStaff({ isReadOnly: true }) });

  expect(await screen.findByText('Reminders on your leads show here.')).toBeOnTheScreen();
});

test('becomes read-only when the server answers that Pro has expired', async () => {
  mockApi.onPost().reply(402, { code: 'pro_required', message: 'Ask the owner to renew.' });
  const { user } = await renderReminders([buildReminder()], { member: buildStaff() });
  const doneButton = await screen.findByRole('button', { name: 'Done' });
  mockApi.onGet('/me').reply(200, buildAccount({ member: buildStaff({ isReadOnly: true }) }));

  await user.press(doneButton);

  expect(await screen.findByText(/Pro has ended/)).toBeOnTheScreen();
});

test('opens from the Pipeline banner, which counts reminders due by the end of today', async () => {
  const reminders = [
    buildReminder({ id: 'overdue', dueAt: '2027-01-08T14:00:00Z' }),
    buildReminder({ id: 'today', dueAt: '2027-01-12T04:59:00Z' }),
    buildReminder({ id: 'tomorrow', dueAt: '2027-01-12T05:00:00Z' }),
  ];
  const { user } = await renderReminders(reminders, { path: undefined });

  await user.press(await screen.findByRole('button', { name: '2 follow-ups due today' }));

  expect(await screen.findByRole('heading', { name: 'Reminders' })).toBeOnTheScreen();
});

test('opens the conversation from Contact', async () => {
  mockLeads(buildLead());
  await renderReminders();

  await pressButton('Contact');

  expect(await screen.findByPlaceholderText('Email Priya…')).toBeOnTheScreen();
});

test('shows the current due time in the snooze sheet', async () => {
  await openSnoozeSheet();

  expect(screen.getByText('Currently: Today at 9:00 AM')).toBeOnTheScreen();
});

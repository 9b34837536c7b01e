import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildOwner, buildStaff } from '@/test/factories/account';
import { buildArchivedLead, buildLead } from '@/test/factories/leads';
import { buildReminder } from '@/test/factories/reminders';
import { buildPage, getRequestBodies, mockApi } from '@/test/mockApi';
import { mockLeads } from '@/test/mockLeads';
import { renderApp, type RenderAppOptions } from '@/test/renderApp';

async function openLead(lead = buildLead(), options: RenderAppOptions = {}) {
  mockLeads(lead);
  const { user } = await renderApp({ path: 'leads/lead-1', ...options });
  await screen.findByRole('heading', { name: 'Priya Raman' });
  return user;
}

describe('request', () => {
  test('shows the source with its campaign', async () => {
    await openLead(
      buildLead({ source: 'page', utm: { utm_source: 'google', utm_campaign: 'winter' } }),
    );

    expect(screen.getByText('Booking page · google · winter')).toBeOnTheScreen();
  });

  test('formats a date answer', async () => {
    await openLead(buildLead({ answers: [{ label: 'When', type: 'date', value: '2027-01-20' }] }));

    expect(screen.getByText('Wed, Jan 20, 2027')).toBeOnTheScreen();
  });

  test('shows an address that is also an answer once', async () => {
    const address = '4 Mill Lane';

    await openLead(
      buildLead({ address, answers: [{ label: 'Where', type: 'text', value: address }] }),
    );

    expect(screen.getAllByText('4 Mill Lane')).toHaveLength(1);
  });

  test('opens the address in maps', async () => {
    const user = await openLead(buildLead({ address: '4 Mill Lane' }));

    await user.press(screen.getByRole('button', { name: 'Open in maps' }));

    expect(Linking.openURL).toHaveBeenCalledWith('https://maps.apple.com/?q=4%20Mill%20Lane');
  });

  test('links to an earlier request from the same customer', async () => {
    const earlierLead = buildLead({ id: 'lead-0', name: 'P. Raman', summary: 'Oven clean' });
    mockApi.onGet('/leads/lead-1/related').reply(200, buildPage([earlierLead]));
    mockApi.onGet('/leads/lead-0').reply(200, earlierLead);
    const user = await openLead();

    await user.press(await screen.findByText('Oven clean'));

    expect(await screen.findByRole('heading', { name: 'P. Raman' })).toBeOnTheScreen();
  });
});

describe('contact actions', () => {
  test.each([
    ['Call', 'tel:5550100142'],
    ['Text', 'sms:5550100142'],
  ])('%s opens %s', async (name, expectedUrl) => {
    const user = await openLead();

    await user.press(screen.getByRole('button', { name }));

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });

  test('marks a New lead as contacted after a call', async () => {
    const user = await openLead();
    await user.press(screen.getByRole('button', { name: 'Call' }));

    await user.press(await screen.findByRole('button', { name: 'Mark as contacted' }));

    expect(await screen.findByRole('tab', { name: 'Contacted', selected: true })).toBeOnTheScreen();
  });

  test('shows no prompt after a call to a Booked lead', async () => {
    const user = await openLead(buildLead({ stage: 'booked' }));

    await user.press(screen.getByRole('button', { name: 'Call' }));

    expect(screen.queryByText('Mark as contacted')).not.toBeOnTheScreen();
  });

  test('shows no prompt when the dialer fails to open', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler for tel:'));
    const user = await openLead();

    await user.press(screen.getByRole('button', { name: 'Call' }));

    expect(screen.queryByText('Mark as contacted')).not.toBeOnTheScreen();
  });

  test('disables Call without a phone number', async () => {
    await openLead(buildLead({ phone: null }));

    expect(screen.getByRole('button', { name: 'Call' })).toBeDisabled();
  });
});

test('sends a stage change with lastSeenUpdatedAt', async () => {
  const user = await openLead();

  await user.press(screen.getByRole('tab', { name: 'Follow-up' }));

  await waitFor(() =>
    expect(getRequestBodies('patch', '/leads/lead-1')).toEqual([
      { stage: 'followup', lastSeenUpdatedAt: '2027-01-11T11:58:00Z' },
    ]),
  );
});

test('assigns the lead to a staff member', async () => {
  const user = await openLead(buildLead(), { members: [buildOwner(), buildStaff()] });
  await user.press(await screen.findByRole('button', { name: /Assigned to you/ }));

  await user.press(screen.getByRole('radio', { name: /Luis Ortega/ }));

  expect(getRequestBodies('patch', '/leads/lead-1')).toEqual([{ assigneeId: 'staff-1' }]);
});

test('marks read-only staff in the assignee options', async () => {
  const members = [buildOwner(), buildStaff({ isReadOnly: true })];
  const user = await openLead(buildLead(), { members });

  await user.press(await screen.findByRole('button', { name: /Assigned to you/ }));

  expect(screen.getByRole('radio', { name: /Luis Ortega/ })).toHaveTextContent(/Read-only/);
});

test('shows the next reminder', async () => {
  const openReminder = buildReminder({ dueAt: '2027-01-14T14:00:00Z' });

  await openLead(buildLead({ openReminder }));

  expect(screen.getByText('Thu, Jan 14 at 9:00 AM')).toBeOnTheScreen();
});

test('shows saved notes', async () => {
  const user = await openLead();
  await user.press(screen.getByRole('button', { name: 'Add notes' }));
  await user.paste(screen.getByLabelText('Notes'), 'Gate code 1234');

  await user.press(screen.getByRole('button', { name: 'Save notes' }));

  expect(await screen.findByText('Gate code 1234')).toBeOnTheScreen();
});

test('unarchives an archived lead', async () => {
  mockApi.onPost('/leads/lead-1/unarchive').reply(200, buildLead());
  const user = await openLead(buildArchivedLead());

  await user.press(screen.getByRole('button', { name: 'Unarchive' }));

  expect(getRequestBodies('post', '/leads/lead-1/unarchive')).toHaveLength(1);
});

test('offers read-only staff no write action', async () => {
  await openLead(buildLead({ assigneeId: 'staff-1' }), {
    member: buildStaff({ isReadOnly: true }),
  });

  const name = /Lead menu|Book appointment|Add notes|Remind/;
  expect(screen.queryAllByRole('button', { name, disabled: false })).toEqual([]);
  expect(screen.getByRole('tab', { name: 'Booked' })).toBeDisabled();
});

test('explains that a missing lead is unavailable', async () => {
  const message = 'This lead is no longer available.';
  mockApi.onGet('/leads/lead-1').reply(404, { code: 'not_found', message });

  await renderApp({ path: 'leads/lead-1' });

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { buildStaff } from '@/test/factories/account';
import { buildArchivedLead, buildLead } from '@/test/factories/leads';
import { mockApi } from '@/test/mockApi';
import { mockLeads } from '@/test/mockLeads';
import { renderApp } from '@/test/renderApp';

async function typeSearch(text: string) {
  const { user } = await renderApp({ path: 'leads/search' });
  await user.type(await screen.findByLabelText('Name, email, phone or address'), text);
}

test('sends one request for consecutive keystrokes', async () => {
  mockLeads(buildLead());

  await typeSearch('priya');

  expect(await screen.findByText('Priya Raman')).toBeOnTheScreen();
  expect(mockApi.history.get.flatMap(({ params }) => params?.search ?? [])).toEqual(['priya']);
});

test('labels an archived result', async () => {
  mockLeads(buildArchivedLead());

  await typeSearch('priya');

  expect(await screen.findByText('Archived · Done')).toBeOnTheScreen();
});

test('shows an empty state when nothing matches', async () => {
  mockLeads();

  await typeSearch('zed');

  expect(await screen.findByText('No matching leads')).toBeOnTheScreen();
});

test('opens the archived leads', async () => {
  mockLeads(buildArchivedLead());
  const { user } = await renderApp({ path: 'leads/search' });

  await user.press(await screen.findByText('Archived leads'));

  expect(await screen.findByText('Archived · Done')).toBeOnTheScreen();
});

test('hides Recently deleted from staff', async () => {
  await renderApp({ path: 'leads/search', member: buildStaff() });

  expect(await screen.findByText('Archived leads')).toBeOnTheScreen();
  expect(screen.queryByText('Recently deleted')).not.toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { buildLead } from '@/test/factories/leads';
import { mockLeads } from '@/test/mockLeads';
import { renderApp } from '@/test/renderApp';

async function editName(name: string) {
  mockLeads(buildLead());
  const { user } = await renderApp({ path: 'leads/lead-1/edit' });
  await user.paste(await screen.findByDisplayValue('Priya Raman'), name);
  return user;
}

test('shows the saved name in Pipeline', async () => {
  const user = await editName('Priya Shah');

  await user.press(screen.getByRole('button', { name: 'Save changes' }));

  expect(await screen.findByText('Priya Shah')).toBeOnTheScreen();
});

test('asks before discarding an edit', async () => {
  const user = await editName('Priya Shah');

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { buildBusiness } from '@/test/factories/account';
import { buildLead } from '@/test/factories/leads';
import { buildFieldErrors, getRequestBodies, mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';

async function submitLead() {
  const { user } = await renderApp({ path: 'leads/new', business: buildBusiness({ plan: 'pro' }) });
  await user.paste(await screen.findByLabelText('Name'), 'Tom Okafor');
  await user.paste(screen.getByLabelText('Phone'), '555 010 0163');
  await user.press(screen.getByRole('button', { name: 'Save lead' }));
  return user;
}

test('opens the created lead', async () => {
  mockApi.onPost('/leads').reply(201, buildLead({ name: 'Tom Okafor' }));

  await submitLead();

  expect(await screen.findByRole('heading', { name: 'Tom Okafor' })).toBeOnTheScreen();
});

test('shows a field error from the server', async () => {
  mockApi.onPost('/leads').reply(422, buildFieldErrors({ phone: 'Enter a phone number.' }));

  await submitLead();

  expect(await screen.findByRole('alert', { name: 'Enter a phone number.' })).toBeOnTheScreen();
});

test('keeps the input after a failed save', async () => {
  mockApi.onPost('/leads').timeout();

  await submitLead();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tom Okafor');
});

test('retries with the same id after a lost response', async () => {
  mockApi.onPost('/leads').timeout();
  const user = await submitLead();

  await user.press(screen.getByRole('button', { name: 'Save lead' }));

  const [firstRequest, secondRequest] = getRequestBodies('post', '/leads');
  expect(firstRequest.id).toEqual(expect.any(String));
  expect(secondRequest.id).toBe(firstRequest.id);
});

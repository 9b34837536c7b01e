import { screen } from '@testing-library/react-native';

import { buildStaff } from '@/test/factories/account';
import { buildMessageTemplate } from '@/test/factories/messages';
import { buildFieldErrors, buildPage, getRequestBodies, mockApi } from '@/test/mockApi';
import { renderApp, type RenderAppOptions } from '@/test/renderApp';

async function renderTemplates(options?: RenderAppOptions) {
  mockApi.onGet('/message-templates').reply(200, buildPage([buildMessageTemplate()]));
  const { user } = await renderApp({ path: 'message-templates', ...options });
  await screen.findByText('Prices');
  return user;
}

test('creates a template', async () => {
  const user = await renderTemplates();
  await user.press(screen.getByRole('button', { name: 'New saved reply' }));
  await user.paste(screen.getByLabelText('Name'), 'Parking');
  await user.paste(screen.getByLabelText('Message'), 'Is there parking?');

  await user.press(screen.getByRole('button', { name: 'Save reply' }));

  expect(getRequestBodies('post', '/message-templates')).toEqual([
    { title: 'Parking', body: 'Is there parking?' },
  ]);
});

test('edits a template', async () => {
  const user = await renderTemplates();
  await user.press(screen.getByRole('button', { name: 'Edit Prices' }));
  await user.paste(screen.getByLabelText('Message'), 'It is $260.');

  await user.press(screen.getByRole('button', { name: 'Save reply' }));

  expect(getRequestBodies('put', '/message-templates/template-1')).toEqual([
    { title: 'Prices', body: 'It is $260.' },
  ]);
});

test('shows a field error from the server', async () => {
  mockApi.onPost('/message-templates').reply(422, buildFieldErrors({ title: 'Fill this in.' }));
  const user = await renderTemplates();
  await user.press(screen.getByRole('button', { name: 'New saved reply' }));

  await user.press(screen.getByRole('button', { name: 'Save reply' }));

  expect(await screen.findByRole('alert', { name: 'Fill this in.' })).toBeOnTheScreen();
});

test('shows the empty state after the last template is deleted', async () => {
  const user = await renderTemplates();
  mockApi.onDelete('/message-templates/template-1').reply(204);
  mockApi.onGet('/message-templates').reply(200, buildPage([]));

  await user.press(screen.getByRole('button', { name: 'Delete Prices' }));
  await user.press(screen.getByRole('button', { name: 'Delete saved reply' }));

  expect(await screen.findByText('No saved replies')).toBeOnTheScreen();
});

test('hides the usage hint from read-only staff', async () => {
  await renderTemplates({ member: buildStaff({ isReadOnly: true }) });

  expect(screen.queryByText(/^Write an answer once/)).toBeNull();
});

test('offers read-only staff no changes', async () => {
  await renderTemplates({ member: buildStaff({ isReadOnly: true }) });

  expect(screen.queryByRole('button', { name: /^(New|Edit|Delete) / })).toBeNull();
});

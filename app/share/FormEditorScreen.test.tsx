import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { buildBusiness } from '@/test/factories/account';
import { buildFormField, buildQuoteForm } from '@/test/factories/form';
import { buildFieldErrors, getRequestBodies, mockApi } from '@/test/mockApi';
import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';
import type { QuoteForm } from '@/types/api';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const ROOMS = buildFormField({ id: 'field-1', label: 'Rooms' });
const PETS = buildFormField({ id: 'field-2', label: 'Pets' });

async function renderEditor(overrides: Partial<QuoteForm> = {}) {
  mockApi.onGet('/form').reply(200, buildQuoteForm(overrides));
  const { user } = await renderApp({ path: 'form' });
  await screen.findByText('Always asked');
  return user;
}

function getSavedForm() {
  return getRequestBodies('put', '/form')[0];
}

beforeEach(() => {
  mockApi.onPut('/form').reply(200, buildQuoteForm());
});

test('shows the fixed fields without a way to edit them', async () => {
  await renderEditor();

  expect(screen.getByText('Email and phone')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Email and phone/ })).not.toBeOnTheScreen();
});

test('adds a list with one choice per line', async () => {
  const user = await renderEditor();

  await pressButton('Add field');
  await user.paste(screen.getByLabelText('Question'), 'Service');
  await pressButton(/Type of answer/);
  await user.press(screen.getByText('List of choices'));
  await user.paste(screen.getByLabelText('Choices'), 'Weekly\nDeep');
  await pressButton('Save field');

  expect(getSavedForm().fields).toMatchObject([
    { label: 'Service', type: 'select', options: ['Weekly', 'Deep'] },
  ]);
});

test('makes one field required and leaves the others unchanged', async () => {
  const user = await renderEditor({ fields: [ROOMS, PETS] });

  await pressButton(/Pets/);
  await user.press(screen.getByRole('switch', { name: 'Required' }));
  await pressButton('Save field');

  expect(getSavedForm().fields).toEqual([ROOMS, { ...PETS, required: true }]);
});

test('shows the error of the server beside the input', async () => {
  mockApi.onPut('/form').reply(422, buildFieldErrors({ 'fields.1.label': 'Fill this in.' }));
  await renderEditor({ fields: [ROOMS] });

  await pressButton('Add field');
  await pressButton('Save field');

  expect(await screen.findByRole('alert', { name: 'Fill this in.' })).toBeOnTheScreen();
});

test('removes a field after confirmation', async () => {
  await renderEditor({ fields: [ROOMS, PETS] });

  await pressButton(/Rooms/);
  await pressButton('Remove field');
  await pressButton('Remove');

  expect(getSavedForm().fields).toEqual([PETS]);
});

test('reorders the fields', async () => {
  await renderEditor({ fields: [ROOMS, PETS] });

  await pressButton('Reorder');
  await pressButton('Move Pets up');
  await pressButton('Save order');

  expect(getSavedForm().fields).toEqual([PETS, ROOMS]);
});

test('offers no new field at the limit', async () => {
  await renderEditor({ fields: [ROOMS, PETS], maxFieldCount: 2 });

  expect(screen.queryByRole('button', { name: 'Add field' })).not.toBeOnTheScreen();
});

test('saves the thank-you text', async () => {
  const user = await renderEditor();

  await pressButton(/Thank-you text/);
  await user.paste(screen.getByLabelText('Message'), 'We reply within a day.');
  await pressButton('Save text');

  expect(getSavedForm().thankYouText).toBe('We reply within a day.');
});

test.each([
  ['Ask for photos', { isPhotoUploadEnabled: true }],
  ['Email the thank-you', { isAcknowledgementEnabled: false }],
])('saves the "%s" switch', async (name, expectedBody) => {
  mockApi.onPatch('/business').reply(200, buildBusiness(expectedBody));
  const user = await renderEditor();

  await user.press(screen.getByRole('switch', { name }));

  expect(getRequestBodies('patch', '/business')).toEqual([expectedBody]);
});

test('switches back when a setting cannot be saved', async () => {
  mockApi.onPatch('/business').networkError();
  const user = await renderEditor();

  await user.press(screen.getByRole('switch', { name: 'Ask for photos' }));

  expect(await screen.findByText(/Can't connect/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Ask for photos' })).not.toBeChecked();
});

test('previews the public page', async () => {
  await renderEditor();

  await pressButton('Preview form');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://book.example.com/f/maple-cleaning');
});

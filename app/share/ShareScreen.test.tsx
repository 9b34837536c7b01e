import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Dimensions } from 'react-native';

import { buildStaff } from '@/test/factories/account';
import { buildQuoteForm } from '@/test/factories/form';
import { mockApi } from '@/test/mockApi';
import { renderApp, type RenderAppOptions } from '@/test/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const SHARE_URL = 'https://book.example.com/f/maple-cleaning';

async function renderShare(tabName = 'Link and QR', options: RenderAppOptions = {}) {
  mockApi.onGet('/form').reply(200, buildQuoteForm({ embedSnippet: '<iframe></iframe>' }));
  const app = await renderApp({ path: 'share', ...options });
  await screen.findByText('Scan to request a quote');
  await app.user.press(screen.getByRole('tab', { name: tabName }));
  return app;
}

test('shows the QR code of the link', async () => {
  await renderShare();

  expect(screen.getByRole('img', { name: `QR code for ${SHARE_URL}` })).toBeOnTheScreen();
});

test('copies the link', async () => {
  const { user } = await renderShare();

  await user.press(screen.getByRole('button', { name: 'Copy your link' }));

  expect(setStringAsync).toHaveBeenCalledWith(SHARE_URL);
});

test('passes the link to the share sheet', async () => {
  const { user, services } = await renderShare();

  await user.press(screen.getByRole('button', { name: 'Share link' }));

  expect(services.sharing.shareText).toHaveBeenCalledWith(SHARE_URL);
});

test('passes the QR image to the share sheet', async () => {
  const bytes = new Uint8Array([137, 80, 78, 71]);
  mockApi.onGet('/form/qr-code', { params: { url: SHARE_URL } }).reply(200, bytes.buffer);
  const { user, services } = await renderShare();

  await user.press(screen.getByRole('button', { name: 'Save QR' }));

  const expectedFile = { filename: 'maple-cleaning-qr.png', mimeType: 'image/png', bytes };
  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalledWith(expectedFile));
});

test('copies the embed snippet', async () => {
  const { user } = await renderShare('Website');

  await user.press(screen.getByRole('button', { name: 'Copy code' }));

  expect(setStringAsync).toHaveBeenCalledWith('<iframe></iframe>');
});

test('shows the booking page address', async () => {
  await renderShare('Ads');

  expect(screen.getByText('book.example.com/b/maple-cleaning')).toBeOnTheScreen();
});

test('builds a campaign link from a source and a name', async () => {
  const { user } = await renderShare('Ads');

  await user.press(screen.getByRole('button', { name: /Where it runs/ }));
  await user.press(screen.getByText('Flyer or sign'));
  await user.paste(screen.getByLabelText('Campaign name'), 'Winter offer');
  await user.press(screen.getByRole('button', { name: 'Create link' }));

  const expectedLink =
    'book.example.com/b/maple-cleaning?utm_source=flyer&utm_campaign=winter-offer';
  expect(screen.getByText(expectedLink)).toBeOnTheScreen();
});

test('asks for a name before it builds a campaign link', async () => {
  const { user } = await renderShare('Ads');

  await user.press(screen.getByRole('button', { name: 'Create link' }));

  expect(screen.getByRole('alert', { name: 'Give the campaign a name.' })).toBeOnTheScreen();
});

test('opens the form editor for the owner', async () => {
  const { user } = await renderShare();

  await user.press(screen.getByRole('button', { name: 'Edit form' }));

  expect(await screen.findByRole('heading', { name: 'Form editor' })).toBeOnTheScreen();
});

test('offers staff no form editor', async () => {
  await renderShare('Link and QR', { member: buildStaff() });

  expect(screen.queryByRole('button', { name: 'Edit form' })).not.toBeOnTheScreen();
});

describe('on a compact screen', () => {
  const defaultWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...defaultWindow, height: 568 } }));
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  test('shows Share link above the QR code', async () => {
    await renderShare();

    const [firstElement] = screen.getAllByText(/Share link|Scan to request a quote/);

    expect(firstElement).toHaveTextContent('Share link');
  });
});

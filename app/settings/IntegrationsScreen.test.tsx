import { screen } from '@testing-library/react-native';
import {
  openAuthSessionAsync,
  WebBrowserResultType,
  type WebBrowserAuthSessionResult,
} from 'expo-web-browser';
import { Linking } from 'react-native';

import { buildBusiness, buildStaff } from '@/test/factories/account';
import { buildCalendarConnection } from '@/test/factories/calendar';
import { buildFieldErrors, getRequestBodies, mockApi } from '@/test/mockApi';
import { renderApp, type RenderAppOptions } from '@/test/renderApp';
import type { CalendarConnection } from '@/types/api';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));

const CONNECTION_URL = '/calendar/connection';
const CONSENT_URL = 'https://accounts.example.com/consent';
const REDIRECT_PATH = 'integrations?code=4%2Fabc&state=state-1';
const REDIRECT_URL = `porchlight://${REDIRECT_PATH}`;
const CONNECT_BUTTON = { name: 'Connect Google Calendar' };

async function openIntegrations(
  connection: Partial<CalendarConnection> = {},
  options: RenderAppOptions = {},
) {
  mockApi.onGet(CONNECTION_URL).reply(200, buildCalendarConnection(connection));
  const { user } = await renderApp({ path: 'integrations', ...options });
  await screen.findByText('Google Calendar', { includeHiddenElements: true });
  return user;
}

describe('Google Calendar', () => {
  beforeEach(() => {
    const connection = buildCalendarConnection({ status: 'connected' });
    mockApi.onPost('/calendar/authorizations').reply(201, { url: CONSENT_URL });
    mockApi.onPost(CONNECTION_URL).reply(200, connection);
    mockApi.onPatch(CONNECTION_URL).reply(200, { ...connection, shouldBlockBusyTimes: true });
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'success', url: REDIRECT_URL });
  });

  test('opens the consent page in an auth session', async () => {
    const user = await openIntegrations();

    await user.press(screen.getByRole('button', CONNECT_BUTTON));

    expect(openAuthSessionAsync).toHaveBeenCalledWith(CONSENT_URL, 'porchlight://integrations');
  });

  test('sends the code and state of the auth session', async () => {
    const user = await openIntegrations();

    await user.press(screen.getByRole('button', CONNECT_BUTTON));

    expect(getRequestBodies('post', CONNECTION_URL)).toEqual([{ code: '4/abc', state: 'state-1' }]);
  });

  test('sends the code and state of a link that opens the app', async () => {
    await openIntegrations({}, { path: REDIRECT_PATH });

    expect(getRequestBodies('post', CONNECTION_URL)).toEqual([{ code: '4/abc', state: 'state-1' }]);
  });

  test.each<WebBrowserAuthSessionResult>([
    { type: 'success', url: REDIRECT_URL },
    { type: WebBrowserResultType.DISMISS },
  ])('connects once when a link event precedes the auth session result $type', async (result) => {
    jest.mocked(openAuthSessionAsync).mockImplementation(async () => {
      jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: REDIRECT_URL });
      return result;
    });
    const user = await openIntegrations();

    await user.press(screen.getByRole('button', CONNECT_BUTTON));

    expect(await screen.findByText('Calendar connected')).toBeOnTheScreen();
    expect(getRequestBodies('post', CONNECTION_URL)).toHaveLength(1);
  });

  test('sends nothing when the browser is closed', async () => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });
    const user = await openIntegrations();

    await user.press(screen.getByRole('button', CONNECT_BUTTON));

    expect(getRequestBodies('post', CONNECTION_URL)).toEqual([]);
  });

  test('shows an error when consent is denied', async () => {
    await openIntegrations({}, { path: 'integrations?error=access_denied&state=state-1' });

    expect(await screen.findByText(/Google didn't give access/)).toBeOnTheScreen();
  });

  test('offers to block busy times after connecting', async () => {
    const user = await openIntegrations();

    await user.press(screen.getByRole('button', CONNECT_BUTTON));
    await user.press(await screen.findByRole('button', { name: 'Block busy times' }));

    expect(await screen.findByRole('switch', { name: 'Block busy times' })).toBeChecked();
  });

  test('reverts the busy times switch when saving fails', async () => {
    mockApi.onPatch(CONNECTION_URL).networkError();
    const user = await openIntegrations({ status: 'connected' });

    await user.press(screen.getByRole('switch', { name: 'Block busy times' }));

    expect(await screen.findByText(/Can't connect/)).toBeOnTheScreen();
    expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
  });

  test('shows Reconnect after the grant is revoked', async () => {
    await openIntegrations({ status: 'reconnect_required' });

    expect(screen.getByRole('button', { name: 'Reconnect' })).toBeOnTheScreen();
  });

  test('disconnects after confirmation', async () => {
    mockApi.onDelete(CONNECTION_URL).reply(200, buildCalendarConnection());
    const user = await openIntegrations({ status: 'connected' });

    await user.press(screen.getByRole('button', { name: 'Disconnect' }));
    await user.press(await screen.findByRole('button', { name: 'Disconnect calendar' }));

    expect(await screen.findByRole('button', CONNECT_BUTTON)).toBeOnTheScreen();
  });

  test('replaces Connect with a notice when the server has no credentials', async () => {
    await openIntegrations({ isConfigured: false });

    expect(screen.getByText(/isn't set up yet/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', CONNECT_BUTTON)).not.toBeOnTheScreen();
  });

  test('hides Connect from read-only staff', async () => {
    await openIntegrations({}, { member: buildStaff({ isReadOnly: true }) });

    expect(screen.queryByRole('button', CONNECT_BUTTON)).not.toBeOnTheScreen();
  });
});

describe('Tag Manager', () => {
  async function saveContainerId(containerId: string) {
    const user = await openIntegrations();
    await user.paste(screen.getByLabelText('Container ID'), containerId);
    await user.press(screen.getByRole('button', { name: 'Save' }));
  }

  test('shows the error for an invalid ID', async () => {
    mockApi.onPatch('/business').reply(422, buildFieldErrors({ gtmId: 'Start with GTM-.' }));

    await saveContainerId('ABC');

    expect(await screen.findByRole('alert', { name: 'Start with GTM-.' })).toBeOnTheScreen();
  });

  test('saves a valid ID', async () => {
    mockApi.onPatch('/business').reply(200, buildBusiness({ gtmId: 'GTM-AB12CD' }));

    await saveContainerId('GTM-AB12CD');

    expect(await screen.findByText('Container ID saved')).toBeOnTheScreen();
    expect(getRequestBodies('patch', '/business')).toEqual([{ gtmId: 'GTM-AB12CD' }]);
  });

  test('is hidden from staff', async () => {
    await openIntegrations({}, { member: buildStaff() });

    expect(screen.queryByLabelText('Container ID')).not.toBeOnTheScreen();
  });
});

import { render, userEvent } from '@testing-library/react-native';

import { App } from '@/app/App';
import type { AppServices } from '@/services/appServices';
import { advanceTime } from '@/test/clock';
import { emitLink } from '@/test/device';
import { buildAccount } from '@/test/factories/account';
import { createMockServices } from '@/test/fakes/services';
import { buildPage, mockApi } from '@/test/mockApi';
import type { Account, Member } from '@/types/api';

export const SESSION_TOKEN = 'session-token';

export interface RenderAppOptions extends Partial<Account> {
  /** The deep link that starts the app, such as `leads/lead-1`. */
  path?: string;
  /** null starts the app signed out. */
  token?: string | null;
  members?: Member[];
  services?: Partial<AppServices>;
}

/** Renders the whole app, signed in as an owner by default. Register `mockApi` handlers first. */
export async function renderApp({
  path,
  token = SESSION_TOKEN,
  members,
  services: serviceOverrides,
  ...accountOverrides
}: RenderAppOptions = {}) {
  const account = buildAccount(accountOverrides);
  mockApi.onGet('/me').reply(200, account);
  mockApi.onGet('/members').reply(200, buildPage(members ?? [account.member]));
  if (path) await emitLink(path);

  const services = Object.assign(createMockServices(token), serviceOverrides);
  render(<App services={services} />);
  await advanceTime(0);
  return { user: userEvent.setup(), services };
}

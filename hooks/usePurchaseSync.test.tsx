import { act } from '@testing-library/react-native';

import { advanceTime } from '@/test/clock';
import { buildStaff } from '@/test/factories/account';
import { buildPaidSubscription } from '@/test/factories/subscription';
import { createMockBillingService } from '@/test/fakes/billing';
import { getRequestBodies, mockApi } from '@/test/mockApi';
import { renderApp, type RenderAppOptions } from '@/test/renderApp';

const EXPECTED_REQUEST = { store: 'apple', purchaseToken: 'signed-token' };

async function launchWithEntitlement(options?: RenderAppOptions) {
  const billing = createMockBillingService({ getEntitlement: async () => 'signed-token' });
  await renderApp({ services: { billing }, ...options });
  await advanceTime(100);
  return billing;
}

beforeEach(() => {
  mockApi.onPost('/subscription/purchases').reply(200, buildPaidSubscription());
});

test("sends the owner's store subscription to the server on launch", async () => {
  await launchWithEntitlement();

  expect(getRequestBodies('post', '/subscription/purchases')).toEqual([EXPECTED_REQUEST]);
});

test('sends nothing for staff', async () => {
  await launchWithEntitlement({ member: buildStaff() });

  expect(getRequestBodies('post', '/subscription/purchases')).toEqual([]);
});

test('finishes a purchase that the server has stored', async () => {
  const billing = await launchWithEntitlement();

  expect(billing.finishPurchase).toHaveBeenCalledTimes(1);
});

test('leaves a purchase unfinished while the server is unreachable', async () => {
  mockApi.onPost('/subscription/purchases').networkError();

  const billing = await launchWithEntitlement();

  expect(billing.finishPurchase).not.toHaveBeenCalled();
});

test('sends a purchase that the store approves later', async () => {
  const { billing } = (await renderApp()).services;
  await advanceTime(100);
  jest.mocked(billing.getEntitlement).mockResolvedValue('signed-token');
  const [notifyListener] = jest.mocked(billing.subscribeToPurchaseUpdates).mock.lastCall;

  await act(async () => notifyListener());

  expect(getRequestBodies('post', '/subscription/purchases')).toEqual([EXPECTED_REQUEST]);
});

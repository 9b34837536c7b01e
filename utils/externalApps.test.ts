import { Linking } from 'react-native';

import { openDialer } from '@/utils/externalApps';
import { showErrorToast } from '@/utils/feedback';

jest.mock('@/utils/feedback');

test.each([
  ['(555) 010-0142 ext. 12', 'tel:5550100142'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
])('dials %s as %s', async (phone, expectedUrl) => {
  await openDialer(phone);

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

describe('when openURL rejects', () => {
  beforeEach(() => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));
  });

  test('shows an error on a device without a dialer', async () => {
    jest.mocked(Linking.canOpenURL).mockResolvedValueOnce(false);

    await openDialer('555 010 0142');

    expect(showErrorToast).toHaveBeenCalledWith("This device can't make calls.");
  });

  test('shows no error after the user cancels the call prompt', async () => {
    jest.mocked(Linking.canOpenURL).mockResolvedValueOnce(true);

    await openDialer('555 010 0142');

    expect(showErrorToast).not.toHaveBeenCalled();
  });
});

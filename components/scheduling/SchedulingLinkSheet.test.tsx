import { screen } from '@testing-library/react-native';

import { chooseOption } from '@/test/chooseOption';
import { buildOwner, buildStaff } from '@/test/factories/account';
import { getRequestBodies, mockApi } from '@/test/mockApi';
import { renderConversation } from '@/test/renderConversation';

const LINKS_URL = '/leads/lead-1/scheduling-links';

async function openSheet(members = [buildOwner()]) {
  const { user } = await renderConversation({ members });
  await user.press(screen.getByRole('button', { name: 'Saved replies' }));
  await user.press(screen.getByText('Send a "pick a time" link'));
  return { user, submitButton: screen.getByRole('button', { name: 'Add link to message' }) };
}

beforeEach(() => {
  mockApi.onPost(LINKS_URL).reply(201, { url: 'https://book.example.com/schedule?token=abc' });
});

test('defaults to the assignee and the slot length', async () => {
  const { user, submitButton } = await openSheet();

  await user.press(submitButton);

  expect(getRequestBodies('post', LINKS_URL)).toEqual([
    { memberId: 'owner-1', durationMinutes: 60 },
  ]);
});

test('sends the chosen member and duration', async () => {
  const { user, submitButton } = await openSheet([buildOwner(), buildStaff()]);

  await chooseOption(user, 'With', 'Luis');
  await chooseOption(user, 'Length', '3 hours');
  await user.press(submitButton);

  expect(getRequestBodies('post', LINKS_URL)).toEqual([
    { memberId: 'staff-1', durationMinutes: 180 },
  ]);
});

test('stays open with an error when the request fails', async () => {
  mockApi.onPost(LINKS_URL).networkError();
  const { user, submitButton } = await openSheet();

  await user.press(submitButton);

  expect(await screen.findByText(/Can't connect/)).toBeOnTheScreen();
  expect(submitButton).toBeOnTheScreen();
});

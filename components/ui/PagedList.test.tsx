import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '@/test/clock';
import { buildLead } from '@/test/factories/leads';
import { buildConversation } from '@/test/factories/messages';
import { buildPage, mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';

// test/mockNativeModules.ts measures each row at this height, so 9 rows fill the viewport.
const ROW_HEIGHT = 100;
const LEADS = Array.from({ length: 10_000 }, (_, index) =>
  buildLead({ id: `lead-${index}`, name: `Customer ${index}` }),
);

function findMountedRows() {
  return screen.findAllByText(/^Customer \d+$/);
}

async function scrollToRow(rowIndex: number) {
  fireEvent.scroll(await screen.findByText('Customer 0'), {
    nativeEvent: { contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT } },
  });
  await advanceTime(500);
}

describe.each(['', 'leads/archived', 'inbox'])('with 10,000 leads loaded at "/%s"', (path) => {
  beforeEach(() => {
    const conversations = LEADS.map((lead) => buildConversation({ id: lead.id, lead }));
    mockApi.onGet('/leads').reply(200, buildPage(LEADS));
    mockApi.onGet('/conversations').reply(200, buildPage(conversations));
  });

  test('mounts fewer than 30 rows', async () => {
    await renderApp({ path });

    expect((await findMountedRows()).length).toBeLessThan(30);
  });

  test('mounts fewer than 30 rows after scrolling', async () => {
    await renderApp({ path });

    await scrollToRow(5_000);

    expect(screen.queryByText('Customer 0')).not.toBeOnTheScreen();
    expect((await findMountedRows()).length).toBeLessThan(30);
  });
});

test('loads the next page at the end of the list', async () => {
  const firstPage = buildPage(LEADS.slice(0, 30), 'next');
  const secondPage = buildPage(LEADS.slice(30, 60));
  mockApi.onGet('/leads').reply(({ params }) => [200, params.cursor ? secondPage : firstPage]);
  await renderApp();

  await scrollToRow(25);

  expect(await screen.findByText('Customer 30')).toBeOnTheScreen();
});

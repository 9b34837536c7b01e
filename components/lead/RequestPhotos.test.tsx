import { screen } from '@testing-library/react-native';

import { buildLead } from '@/test/factories/leads';
import { buildAttachment } from '@/test/factories/messages';
import { buildPage, mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';
import type { Attachment } from '@/types/api';

async function renderLeadWithPhotos(photos: Attachment[]) {
  mockApi.onGet('/leads/lead-1').reply(200, buildLead());
  mockApi.onGet('/leads/lead-1/photos').reply(200, buildPage(photos));
  await renderApp({ path: 'leads/lead-1' });
  await screen.findByText('Priya Raman');
}

test('shows the photos of the request on Lead detail', async () => {
  await renderLeadWithPhotos([buildAttachment()]);

  expect(await screen.findByRole('button', { name: 'Open photo 1 of 1' })).toBeOnTheScreen();
});

test('shows no section for a request without photos', async () => {
  await renderLeadWithPhotos([]);

  expect(screen.queryByRole('heading', { name: 'Photos' })).not.toBeOnTheScreen();
});

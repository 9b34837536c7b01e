import { buildCampaignUrl, formatCampaignSlug } from '@/utils/campaignLinks';

test.each([
  ['Winter offer', 'winter-offer'],
  ['  Mother’s Day: 20% off! 🎉', 'mothers-day-20-off'],
  ['Año nuevo', 'año-nuevo'],
  ['&?#', ''],
])('formats the campaign name %p as %p', (name, expectedSlug) => {
  expect(formatCampaignSlug(name)).toBe(expectedSlug);
});

test('percent-encodes the campaign in the URL', () => {
  expect(buildCampaignUrl('https://example.com/b/maple', 'flyer', 'año')).toBe(
    'https://example.com/b/maple?utm_source=flyer&utm_campaign=a%C3%B1o',
  );
});

/** Returns `name` in lower case with hyphens, so that "Winter offer!" is "winter-offer". */
export function formatCampaignSlug(name: string): string {
  const words = name
    .toLowerCase()
    .replace(/['’]/g, '')
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  return words?.join('-') ?? '';
}

export function buildCampaignUrl(pageUrl: string, source: string, campaignSlug: string): string {
  return `${pageUrl}?utm_source=${source}&utm_campaign=${encodeURIComponent(campaignSlug)}`;
}

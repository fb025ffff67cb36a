const SWISS_POST_SEARCH_URL = 'https://service.post.ch/ekp-web/ui/entry/search/';

/** Returns Swiss Post's tracking page for a registered letter. */
export function buildTrackingUrl(trackingNumber: string): string {
  return `${SWISS_POST_SEARCH_URL}${encodeURIComponent(trackingNumber)}`;
}

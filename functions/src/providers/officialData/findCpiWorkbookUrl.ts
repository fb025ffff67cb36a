import * as v from 'valibot';

/** The indexation table's permanent order number. Its asset id changes every month. */
export const CPI_ORDER_NUMBER = 'cc-d-05.02.08';

const listingSchema = v.object({ data: v.array(v.unknown()) });
const currentAssetSchema = v.object({
  shop: v.object({ orderNr: v.literal(CPI_ORDER_NUMBER) }),
  bfs: v.object({ lifecycleGroup: v.literal('CURRENT') }),
  links: v.array(v.object({ rel: v.optional(v.string()), href: v.optional(v.string()) })),
});

/** Returns the download address of the current workbook in a BFS asset listing. */
export function findCpiWorkbookUrl(listingJson: string, bfsBaseUrl: string): string {
  const { data: assets } = v.parse(listingSchema, JSON.parse(listingJson));
  const currentAsset = assets.find((asset) => v.is(currentAssetSchema, asset));
  const href = currentAsset?.links.find(({ rel }) => rel === 'master')?.href;
  if (!href) throw new Error(`The listing has no current workbook for ${CPI_ORDER_NUMBER}`);

  const workbookUrl = new URL(href, bfsBaseUrl);
  if (workbookUrl.origin !== new URL(bfsBaseUrl).origin) {
    throw new Error(`The workbook's origin ${workbookUrl.origin} differs from ${bfsBaseUrl}`);
  }
  return workbookUrl.href;
}

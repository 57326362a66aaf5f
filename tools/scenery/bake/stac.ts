import { z } from 'zod';
import { fetchOk, isUrl, naming } from './locations';

const MONTREAL_BOX = [-74.1, 45.2, -73.3, 45.8];
const MONTREAL_GRID_CODES = ['MGRS-18TWR', 'MGRS-18TXR'];
/** Tried in turn. The app's date is 10 November, so autumn comes before summer. Neither has snow. */
const SEARCHES = [2, 8].flatMap((cloudPercent) =>
  [
    ['10-10', '11-10'],
    ['06-01', '09-20'],
  ].flatMap(([from, to]) =>
    [2024, 2023].map((year) => ({
      cloudPercent,
      datetime: `${year}-${from}T00:00:00Z/${year}-${to}T23:59:59Z`,
    })),
  ),
);

const replySchema = z.object({ features: z.array(z.unknown()) });
const itemSchema = z.object({
  properties: z.object({
    datetime: z.string(),
    'grid:code': z.string(),
    'eo:cloud_cover': z.number(),
  }),
  assets: z.object({ visual: z.object({ href: z.string().refine(isUrl) }) }),
});
type Item = z.infer<typeof itemSchema>;

const dateOf = ({ properties }: Item) => properties.datetime.slice(0, 10);
const cloudOf = ({ properties }: Item) => properties['eo:cloud_cover'];

async function search(
  url: string,
  { cloudPercent, datetime }: (typeof SEARCHES)[number],
): Promise<Item[]> {
  const response = await fetchOk(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({
      collections: ['sentinel-2-l2a'],
      bbox: MONTREAL_BOX,
      datetime,
      query: { 'eo:cloud_cover': { lt: cloudPercent }, 's2:nodata_pixel_percentage': { lt: 10 } },
      limit: 100,
    }),
  });
  const { features } = replySchema.parse(await response.json());
  return features
    .flatMap((feature) => itemSchema.safeParse(feature).data ?? [])
    .filter((item) => cloudOf(item) < cloudPercent);
}

/** The true-colour pictures of the clearest day on which Sentinel-2 saw all of Montreal. */
export const findClearDay = (url: string) =>
  naming(url, async () => {
    for (const each of SEARCHES) {
      const clearestFirst = (await search(url, each)).sort((a, b) => cloudOf(a) - cloudOf(b));
      // Going up in cloud, the first day to be complete has the least in its cloudier half.
      for (const [index, item] of clearestFirst.entries()) {
        const sameDay = clearestFirst
          .slice(0, index + 1)
          .filter((other) => dateOf(other) === dateOf(item));
        const halves = MONTREAL_GRID_CODES.flatMap(
          (code) => sameDay.find(({ properties }) => properties['grid:code'] === code) ?? [],
        );
        if (halves.length === MONTREAL_GRID_CODES.length) {
          return { date: dateOf(item), urls: halves.map(({ assets }) => assets.visual.href) };
        }
      }
    }
    throw new Error(`no clear day has both ${MONTREAL_GRID_CODES.join(' and ')}`);
  });

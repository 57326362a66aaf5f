import { publicName } from './locations';
import { findClearDay } from './stac';

export const DEFAULT_DEM =
  'https://canelevation-dem.s3.ca-central-1.amazonaws.com/mrdem-30/mrdem-30-dtm.tif';
export const DEFAULT_STAC = 'https://earth-search.aws.element84.com/v1/search';

/** The wording that the licences ask for. */
const DEFAULT_DEM_CREDITS = [
  'Elevation: Natural Resources Canada’s MRDEM-30. Contains information licensed under the Open Government Licence – Canada.',
  'Produced using Copernicus WorldDEM-30 © DLR e.V. 2010-2014 and © Airbus Defence and Space GmbH 2014-2018 provided under COPERNICUS by the European Union and ESA; all rights reserved.',
];

export interface SourceOptions {
  dem?: string[];
  imagery?: string[];
  stac?: string;
  credit?: string[];
}

export interface Sources {
  dem: string[];
  imagery: string[];
  credits: string[];
}

/** The open sources are read only when no source at all is named. */
export const withDefaults = (options: SourceOptions): SourceOptions =>
  options.dem || options.imagery || options.stac
    ? options
    : { ...options, dem: [DEFAULT_DEM], stac: DEFAULT_STAC };

export async function findSources({
  dem = [],
  imagery = [],
  stac,
  credit = [],
}: SourceOptions): Promise<Sources> {
  const day = stac ? await findClearDay(stac) : undefined;
  const credits = [
    ...dem.flatMap((source) =>
      source === DEFAULT_DEM ? DEFAULT_DEM_CREDITS : `Elevation: ${publicName(source)}`,
    ),
    ...imagery.map((source) => `Imagery: ${publicName(source)}`),
    ...(day ? [`Contains modified Copernicus Sentinel data ${day.date.slice(0, 4)}.`] : []),
    ...credit,
  ];
  return { dem, imagery: [...imagery, ...(day?.urls ?? [])], credits };
}

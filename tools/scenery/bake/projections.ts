import proj4 from 'proj4';
import { runwayFrame } from '../../../src/services/airport/runway';
import type { Point } from '../geometry';

const MTM_ZONE_8 = '+proj=tmerc +lon_0=-73.5 +k=0.9999 +x_0=304800 +ellps=GRS80';
const CANADA_LAMBERT = '+proj=lcc +lat_0=49 +lon_0=-95 +lat_1=49 +lat_2=77 +ellps=GRS80';
const NAD83_UTM_18 = '+proj=utm +zone=18 +ellps=GRS80';

/** Canada's systems, by EPSG code. proj4 itself knows WGS 84, its UTM zones and web Mercator. */
const CANADIAN: Record<number, string> = {
  2950: MTM_ZONE_8,
  2959: NAD83_UTM_18,
  3978: CANADA_LAMBERT,
  3979: CANADA_LAMBERT,
  4617: 'EPSG:4269',
  26918: NAD83_UTM_18,
  32188: MTM_ZONE_8,
};

/** From the runway frame to a map's own coordinates. */
export function projectionOf(epsg: number): (at: Point) => number[] {
  const system = CANADIAN[epsg] ?? `EPSG:${epsg}`;
  if (!CANADIAN[epsg] && !proj4.defs(system)) {
    throw new Error(`its projection, ${system}, is not supported: reproject it to EPSG:32618`);
  }
  const { forward } = proj4('EPSG:4326', system);
  return (at) => {
    const { latDeg, lonDeg } = runwayFrame.toLatLon(...at);
    return forward([lonDeg, latDeg]);
  };
}

import { RAD_PER_DEG } from './units';

export interface LatLon {
  latDeg: number;
  lonDeg: number;
}

/** A flat frame: x along a true heading and y to its right, in metres. */
export interface LocalFrame {
  toLocal(place: LatLon): { xM: number; yM: number };
  toLatLon(xM: number, yM: number): LatLon;
}

const WGS84_RADIUS_M = 6378137;
const WGS84_ECCENTRICITY_SQUARED = 6.69437999014e-3;

/** The ellipsoid's tangent plane, to second order: within 2 m at 50 km from the origin. */
export function localFrame(origin: LatLon, headingTrueDeg: number): LocalFrame {
  const latRad = origin.latDeg * RAD_PER_DEG;
  const [sinLat, cosLat] = [Math.sin(latRad), Math.cos(latRad)];
  const squash = 1 - WGS84_ECCENTRICITY_SQUARED * sinLat ** 2;
  const normalRadiusM = WGS84_RADIUS_M / Math.sqrt(squash);
  const meridianRadiusM = (normalRadiusM * (1 - WGS84_ECCENTRICITY_SQUARED)) / squash;
  const sinHeading = Math.sin(headingTrueDeg * RAD_PER_DEG);
  const cosHeading = Math.cos(headingTrueDeg * RAD_PER_DEG);

  const parallelRadiusM = (dLatRad: number) =>
    normalRadiusM * cosLat - meridianRadiusM * sinLat * dLatRad;
  /** Parallels curve toward the pole in the tangent plane. */
  const parallelBowM = (eastM: number) => (eastM ** 2 * sinLat) / (2 * normalRadiusM * cosLat);

  return {
    toLocal({ latDeg, lonDeg }) {
      const dLatRad = (latDeg - origin.latDeg) * RAD_PER_DEG;
      const eastM = parallelRadiusM(dLatRad) * (lonDeg - origin.lonDeg) * RAD_PER_DEG;
      const northM = meridianRadiusM * dLatRad + parallelBowM(eastM);
      return {
        xM: northM * cosHeading + eastM * sinHeading,
        yM: eastM * cosHeading - northM * sinHeading,
      };
    },
    toLatLon(xM, yM) {
      const eastM = xM * sinHeading + yM * cosHeading;
      const northM = xM * cosHeading - yM * sinHeading;
      const dLatRad = (northM - parallelBowM(eastM)) / meridianRadiusM;
      return {
        latDeg: origin.latDeg + dLatRad / RAD_PER_DEG,
        lonDeg: origin.lonDeg + eastM / parallelRadiusM(dLatRad) / RAD_PER_DEG,
      };
    },
  };
}

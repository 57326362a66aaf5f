import sharp from 'sharp';
import { airfieldElevationM } from '../../../src/services/airport/runway';

/** A PNG's pixels, addressed in points. */
export async function readPicture(png, pixelsPerPt = 1) {
  const { data, info } = await sharp(png).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const rgbAt = (xPt, yPt) => {
    const [x, y] = [xPt, yPt].map((pt) => Math.floor(pt * pixelsPerPt));
    const inside = x >= 0 && y >= 0 && x < info.width && y < info.height;
    const start = 3 * (y * info.width + x);
    return inside ? [...data.subarray(start, start + 3)] : [NaN, NaN, NaN];
  };
  return {
    data,
    rgbAt,
    greyAt: (xPt, yPt) => rgbAt(xPt, yPt).reduce((sum, level) => sum + level) / 3,
    /** How far a point stands out from what lies just above and below it, in levels of 255. */
    standoutAt({ xPt, yPt }) {
      const [above, here, below] = [-2, 0, 2].map((downPt) => rgbAt(xPt, yPt + downPt));
      return Math.max(...here.map((level, c) => level - (above[c] + below[c]) / 2));
    },
  };
}

/** Where a light falls in a wings-level view along the runway. */
export function project({ xM, yM, heightM }, eye, view) {
  const aheadM = xM - eye.xM;
  const upM = airfieldElevationM(xM) + heightM - eye.altM;
  const [sin, cos] = [Math.sin(eye.pitchRad), Math.cos(eye.pitchRad)];
  const depthM = aheadM * cos + upM * sin;
  return {
    xPt: view.widthPt / 2 + (view.focalPt * (yM - eye.yM)) / depthM,
    yPt: view.boresightYPt - (view.focalPt * (upM * cos - aheadM * sin)) / depthM,
  };
}

export const largestDifference = (a, b) =>
  a.data.reduce((most, level, i) => Math.max(most, Math.abs(level - b.data[i])), 0);

/** 'R' for a red lamp, 'W' for a white one and '-' for neither. */
export function lampColor([red, green, blue]) {
  if (red > 150 && green < 0.62 * red) return 'R';
  return red > 150 && green > 0.85 * red && blue > 0.6 * red ? 'W' : '-';
}

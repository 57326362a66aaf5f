export type GroundPoint = readonly [xM: number, yM: number];

export interface Taxiway {
  widthM: number;
  centreline: GroundPoint[];
}

/** Cuts each corner twice, as a turning aircraft would. */
function rounded(points: GroundPoint[]): GroundPoint[] {
  const cut = (line: GroundPoint[], reachM: number): GroundPoint[] =>
    line.flatMap((corner, i) => {
      if (i === 0 || i === line.length - 1) return [corner];
      return [line[i - 1], line[i + 1]].map(([xM, yM]): GroundPoint => {
        const share = Math.min(0.3, reachM / Math.hypot(xM - corner[0], yM - corner[1]));
        return [corner[0] + (xM - corner[0]) * share, corner[1] + (yM - corner[1]) * share];
      });
    });
  return cut(cut(points, 24), 10);
}

const taxiway = (widthM: number, ...points: GroundPoint[]): Taxiway => ({
  widthM,
  centreline: rounded(points),
});

// Positions are from OpenStreetMap (© OpenStreetMap contributors, ODbL), but for the links to
// the aprons and to 24L, which are sketched.
// prettier-ignore
export const TAXIWAYS: Taxiway[] = [
  taxiway(23, [2900, -224], [-12, -224], [-36, -144], [14, -85], [22, -30]), // B
  taxiway(23, [981, 0], [851, -38], [664, -148], [693, -224]), // B5
  taxiway(23, [1595, 0], [1474, -31], [1273, -147], [1303, -224]), // B3
  taxiway(23, [2164, 0], [2352, -53], [2677, -237]), // B4
  taxiway(23, [3035, 0], [3124, -130], [3130, -240]), // B6
  taxiway(23, [3340, -30], [3345, -150]),
  taxiway(23, [1927, -224], [2458, -771]), // E
  taxiway(61, [2956, -140], [1763, -1332]), // C
  taxiway(23, [36, -224], [-60, -300], [-60, -1400], [-420, -1400], [-420, -1586]),
  taxiway(23, [-60, -1400], [2360, -1400], [2360, -1586]),
  taxiway(23, [1150, -1616], [1500, -1400]),
];

/** Concrete stands, each a strip given by its centreline. */
// prettier-ignore
export const APRONS: Taxiway[] = [
  { widthM: 330, centreline: [[3260, -300], [2440, -1120]] },
  { widthM: 300, centreline: [[2420, -1000], [2400, -1480]] },
  { widthM: 260, centreline: [[3270, -150], [3420, -1000]] },
  { widthM: 150, centreline: [[1830, -430], [2000, -600]] },
  { widthM: 170, centreline: [[-150, -330], [-150, -1200]] },
];

import { z } from 'zod';

// docs/scenery.md describes the files. Positions are in the runway frame.

const boundsSchema = z.object({
  minXM: z.number(),
  maxXM: z.number(),
  minYM: z.number(),
  maxYM: z.number(),
});
export type Bounds = z.infer<typeof boundsSchema>;

export const manifestSchema = z.object({
  name: z.string(),
  credits: z.array(z.string()),
  sources: z.array(z.string()),
  /** Finest first. Each owns the next `triangleCount` triangles of the terrain. */
  tiles: z
    .array(z.object({ name: z.string(), bounds: boundsSchema, triangleCount: z.int() }))
    .min(1),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const FILES = {
  manifest: 'manifest.json',
  vertices: 'terrain-vertices.bin',
  triangles: 'terrain-triangles.bin',
  neighbours: 'terrain-neighbours.bin',
  boxes: 'boxes.bin',
  trees: 'trees.bin',
  lamps: 'lamps.bin',
  grain: 'grain.webp',
  facades: 'facades.png',
  crowns: 'crowns.png',
  colour: (tileName: string) => `${tileName}-colour.webp`,
  mask: (tileName: string) => `${tileName}-mask.jpg`,
};

/** x, y, altitude, then the slope along x and along y. */
export const FLOATS_PER_VERTEX = 5;

/** One surface, which the scene draws and the aircraft stands on. */
export interface Terrain {
  vertices: Float32Array;
  /** Three vertices each, clockwise when x points right and y up. A Delaunay triangulation. */
  triangles: Uint16Array;
  /** For each corner of a triangle, the triangle across the edge to its next corner. */
  neighbours: Uint16Array;
}

/** Both runways and the approach light lane lie within it, at `airfieldElevationM`. */
export const LEVEL_AIRFIELD: Bounds = { minXM: -1020, maxXM: 3750, minYM: -1920, maxYM: 450 };

export const contains = (bounds: Bounds, xM: number, yM: number): boolean =>
  xM >= bounds.minXM && xM <= bounds.maxXM && yM >= bounds.minYM && yM <= bounds.maxYM;

/** A mask's red is water, its green built-up land, and its blue lamplight as a share of this. */
export const FULL_LAMPLIGHT_LUX = 60;

/** In the order of their pictures in `FILES.crowns`. */
export const TREE_KINDS = ['bare', 'slender', 'leafy', 'conifer'] as const;
export type TreeKind = (typeof TREE_KINDS)[number];

/** `FILES.facades` is this many windows wide and high. */
export const FACADE_WINDOWS = 32;

/** Boxes, trees and lamps are records of 16-bit integers, in this many groups of four. */
export const RECORD_GROUPS = { boxes: 4, trees: 2, lamps: 2 };

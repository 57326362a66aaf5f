import { readFileSync } from 'node:fs';
import { fromFile } from 'geotiff';
import { beforeAll, expect, it } from 'vitest';
import { airfieldElevationM } from '../../src/services/airport/runway';
import { TerrainProbe } from '../../src/services/airport/scenery/elevation';
import { place } from '../../tools/scenery/geometry';
import { readSceneryFolder } from '../../tools/scenery/sceneryFolder';
import { describeReference, referencePath } from '../support/reference';
import { inspect, scratchFolder, serve, stacItem, startBake } from '../support/scenery';

const sample = (name) => referencePath(`scenery/${name}.tif`);

describeReference(
  'a bake of real files in three projections, from disk and by range requests',
  () => {
    const out = scratchFolder();
    let run, requests, scenery, map;

    beforeAll(async () => {
      const features = () => [
        stacItem('2024-10-18', '18TWR', 0.2, `${server.origin}/green.tif`),
        stacItem('2024-10-18', '18TXR', 0.3, `${server.origin}/leafoff.tif`),
      ];
      const server = await serve({
        '/search': (response) => response.end(JSON.stringify({ features: features() })),
        '/green.tif': readFileSync(sample('landsat-300m-green')),
        '/leafoff.tif': readFileSync(sample('landsat-300m-leafoff')),
      });
      const dems = [
        `${sample('relief-15arcsec-8bit')}#scale=31.6&offset=-50`,
        sample('mount-royal-dem-1arcsec'),
      ];
      run = await startBake(out, '--dem', ...dems, '--stac', `${server.origin}/search`).done;
      server.close();
      requests = server.requests;
      expect(run).toMatchObject({ status: 0, stderr: '' });
      [scenery, map] = await Promise.all([readSceneryFolder(out), inspect(out)]);
    }, 600_000);

    it('has Mount Royal within 10 m of the source, at its summit and all over', async () => {
      const tiff = await fromFile(sample('mount-royal-dem-1arcsec'));
      const image = await tiff.getImage();
      const [heightsM] = await image.readRasters();
      await tiff.close();
      const [[westDeg, northDeg], [stepDeg], width] = [
        image.getOrigin(),
        image.getResolution(),
        image.getWidth(),
      ];
      const errorM = (i) => {
        const at = place(
          northDeg - stepDeg * (Math.floor(i / width) + 0.5),
          westDeg + stepDeg * ((i % width) + 0.5),
        );
        return Math.abs(scenery.groundElevationM(...at) - heightsM[i]);
      };
      expect(errorM(heightsM.indexOf(heightsM.reduce((a, b) => Math.max(a, b))))).toBeLessThan(10);
      const slopes = [...heightsM.keys()].filter((i) => heightsM[i] > 100).map(errorM);
      expect(slopes.length).toBeGreaterThan(5000);
      expect(Math.max(...slopes)).toBeLessThan(10);
    });

    it('finds water and towns from the imagery', () => {
      expect(map.isWater(place(45.41, -73.8))).toBe(true); // Lac Saint-Louis
      expect(map.isWater(place(45.47, -73.97))).toBe(true); // Lac des Deux Montagnes
      expect(map.isWater(place(45.46, -73.275))).toBe(true); // Chambly basin
      expect(map.isWater(place(45.505, -73.59))).toBe(false); // Mount Royal's dark woods
      expect(map.isBuiltUp(place(45.505, -73.59))).toBe(false);
      expect(map.isBuiltUp(place(45.54, -73.61))).toBe(true); // Villeray
    });

    it('shows the imagery, the second file in the first one’s gaps, and the generated scenery beyond', () => {
      const [red, green] = map.colourAt(place(45.49, -74.02)); // The Oka hills in leaf
      expect(green - red).toBeGreaterThan(15);
      const [soilRed, soilGreen] = map.colourAt(place(45.22, -73.85)); // Ploughed fields
      expect(soilRed - soilGreen).toBeGreaterThan(15);
      expect(map.isWater(place(45.11, -74.44))).toBe(true); // Lac Saint-François
    });

    it('levels the airfield, and stands every tree on the new ground', () => {
      const drawn = new TerrainProbe(scenery.terrain);
      for (const [xM, yM] of [
        [-730, 0],
        [0, 30],
        [1700, -30],
        [3353, 0],
        [1000, -1616],
      ]) {
        expect(drawn.elevationM(xM, yM)).toBeCloseTo(airfieldElevationM(xM), 1);
      }
      const gapsM = map
        .records('trees')
        .map(([xM, yM, baseDm]) => Math.abs(baseDm / 10 - scenery.groundElevationM(xM, yM)));
      expect(Math.max(...gapsM)).toBeLessThan(0.5);
    });

    it('reports progress, credits its sources without their folders, and stays small', () => {
      expect(run.stdout).toContain('(5 of 5)');
      expect(requests.filter(({ url }) => url.endsWith('.tif')).every(({ range }) => range)).toBe(
        true,
      );
      expect(scenery.name).toBe('Baked scenery');
      expect(scenery.credits).toContain('Contains modified Copernicus Sentinel data 2024.');
      expect(scenery.sources).toContain('mount-royal-dem-1arcsec.tif');
      expect(map.bytes).toBeLessThan(40e6);
    });
  },
);

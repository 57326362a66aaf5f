// `npm run gallery [FILE]` draws the four presets at five points of the approach, on one sheet.
import sharp from 'sharp';
import { DEFAULT_CONDITIONS, PRESET_NAMES, PRESETS } from '../../src/services/weather/conditions';
import { M_PER_NM } from '../../src/utils/units';
import { eyeOnFinal, eyeOnRunway, LANDSCAPE } from './shot';
import { openStage } from './stage';

const PRESET_LABELS = { day: 'Day', dusk: 'Dusk', night: 'Night', cat2: 'CAT II fog' };
const PLACES = {
  '5 NM': eyeOnFinal(-5 * M_PER_NM),
  '1 NM': eyeOnFinal(-M_PER_NM),
  '200 ft': eyeOnFinal(-872),
  '100 ft': eyeOnFinal(-291),
  touchdown: eyeOnRunway(400),
};
const CELL = { width: LANDSCAPE.widthPt, height: LANDSCAPE.heightPt };
const GAP_PX = 6;

const caption = (text: string) =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="40"><text x="12" y="28" font-size="22"
      font-family="sans-serif" fill="#fff" stroke="#0008" stroke-width="3" paint-order="stroke">${text}</text></svg>`,
  );

async function main() {
  const file = process.argv[2] ?? 'docs/gallery.jpg';
  const stage = await openStage('webgl2');
  const layers = [];
  for (const [row, [place, eye]] of Object.entries(PLACES).entries()) {
    for (const [column, preset] of PRESET_NAMES.entries()) {
      const conditions = { ...DEFAULT_CONDITIONS, ...PRESETS[preset] };
      const { png } = await stage.draw({
        eye,
        conditions,
        view: LANDSCAPE,
        pixelsPerPt: 2,
        fromS: 0,
        toS: 0,
      });
      const corner = { left: column * (CELL.width + GAP_PX), top: row * (CELL.height + GAP_PX) };
      layers.push(
        { ...corner, input: await sharp(png).resize(CELL).toBuffer() },
        { ...corner, input: caption(`${PRESET_LABELS[preset]}, ${place}`) },
      );
    }
  }
  await stage.close();

  const width = PRESET_NAMES.length * (CELL.width + GAP_PX) - GAP_PX;
  const height = Object.keys(PLACES).length * (CELL.height + GAP_PX) - GAP_PX;
  await sharp({ create: { width, height, channels: 3, background: '#171513' } })
    .composite(layers)
    .jpeg({ quality: 88, chromaSubsampling: '4:4:4' })
    .toFile(file);
  console.log(`Wrote ${file}`);
}

void main();

// Builds what can be built of the phone apps without their SDKs, and checks what would ship.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import { missingGlobals } from './phone/phoneGlobals.mjs';

const OUT = '.cache/bundles';
const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

/** How many bundled files may match each pattern. */
const EXPECTED = [
  ['the real store', /platform\/storeBilling\.ts$/, 1],
  ['the test store', /billing\/testStore\.ts$/, 0],
  ['browser code', /\.web\.tsx?$|node_modules\/(react-native-web|react-dom|wasmoon)\//, 0],
  ["three's core", /three\/(build\/three\.(core\.js|cjs)|src\/constants\.js)$/, 1],
  ["three's WebGL renderer", /three\/build\/three\.module\.js$/, 0],
];

const run = (file, ...args) => execFileSync(file, args, { stdio: ['ignore', 'ignore', 'inherit'] });
const node = (...args) => run(process.execPath, ...args);

function generateNativeSpecs(platform) {
  const script = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
  node(script, '--path=.', `--targetPlatform=${platform}`, `--outputPath=${OUT}/codegen`);
}

/** Metro's source map has a section for each module, which says where its code begins. */
function bundle(platform, file) {
  node(
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${file}`,
    `--sourcemap-output=${file}.map`,
    `--assets-dest=${OUT}/${platform}`,
  );
  const lines = readFileSync(file, 'utf8').split('\n');
  const { sections } = JSON.parse(readFileSync(`${file}.map`, 'utf8'));
  return sections.map(({ map, offset }, i) => ({
    path: map.sources[0],
    code: lines.slice(offset.line, sections[i + 1]?.offset.line).join('\n'),
  }));
}

function faultsOf(modules) {
  const miscounts = EXPECTED.flatMap(([what, pattern, wanted]) => {
    const found = modules.filter(({ path }) => pattern.test(path)).length;
    return found === wanted ? [] : [`${found} files of ${what} are bundled, not ${wanted}.`];
  });
  const globals = modules.flatMap((module) =>
    missingGlobals(module).map((message) => `${relative('.', module.path)}: ${message}`),
  );
  return [...miscounts, ...globals];
}

mkdirSync(OUT, { recursive: true });
for (const platform of ['android', 'ios']) {
  const file = `${OUT}/${platform}.js`;
  generateNativeSpecs(platform);
  const modules = bundle(platform, file);
  const faults = faultsOf(modules);
  for (const fault of faults) console.error(`${platform}: ${fault}`);
  if (faults.length > 0) process.exit(1);
  run(HERMESC, '-O', '-w', '-emit-binary', '-out', `${file}.hbc`, file);
  const sizeMb = statSync(`${file}.hbc`).size / 1e6;
  console.log(`${platform}: ${modules.length} modules, ${sizeMb.toFixed(1)} MB of Hermes bytecode`);
}

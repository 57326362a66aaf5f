import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { name } from '../../app.json';
import { codegenConfig } from '../../package.json';
import { fonts } from '../../src/components/ui/theme';

const read = (path) => readFileSync(path, 'utf8');
const manifest = read('android/app/src/main/AndroidManifest.xml');
const plist = read('ios/FlightSim/Info.plist');

test('connecting a Bluetooth keyboard or pad does not restart the Android activity', () => {
  const handled = manifest.match(/android:configChanges="(.*?)"/)[1].split('|');
  expect(handled).toEqual(expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']));
});

test('with the libraries merged in, Android 12 and later is asked for nothing else', () => {
  const { dependencies } = JSON.parse(read('package.json'));
  const declarations = (xml) => xml.match(/<uses-permission\s[^>]*>/g) ?? [];
  const fromLibraries = Object.keys(dependencies)
    .flatMap((library) =>
      ['', 'New'].map(
        (end) => `node_modules/${library}/android/src/main/AndroidManifest${end}.xml`,
      ),
    )
    .filter(existsSync)
    .flatMap((path) => declarations(read(path)));
  const merged = new Map(
    [...fromLibraries, ...declarations(manifest)].map((tag) => [
      tag.match(/permission\.(\w+)/)[1],
      tag,
    ]),
  );
  const asked = [...merged].filter(([, tag]) => !/"remove"|maxSdkVersion="30"/.test(tag));
  expect(asked.map(([permission]) => permission).sort()).toEqual([
    'ACCESS_LOCAL_NETWORK',
    'ACCESS_NETWORK_STATE',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'INTERNET',
  ]);
});

test.each(Object.values(fonts))('%s is bundled and declared', (font) => {
  expect(existsSync(`assets/fonts/${font}.ttf`)).toBe(true);
  expect(plist).toContain(`<string>fonts/${font}.ttf</string>`);
});

test('both projects start the component that index.js registers', () => {
  expect(read('android/app/src/main/java/com/flightsim/MainActivity.kt')).toContain(`"${name}"`);
  expect(read('ios/FlightSim/SceneDelegate.swift')).toContain(`withModuleName: "${name}"`);
});

test('every class that codegen will look up on iOS exists', () => {
  const sources = ['ios/Modules', 'cpp'].flatMap((folder) =>
    readdirSync(folder)
      .filter((file) => file.endsWith('.mm'))
      .map((file) => read(`${folder}/${file}`)),
  );
  const classes = sources.map((source) => source.match(/@implementation (\w+)/)[1]);
  expect(classes.sort()).toEqual(Object.values(codegenConfig.ios.modulesProvider).sort());
});

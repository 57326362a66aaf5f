import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import { AppRegistry, Linking, NativeModules } from 'react-native';
import { installFileSystem } from './support/fileSystem';
import { installNativeModule, installStorage, nativeEvent } from './support/nativeModules';
import { installUdpSockets } from './support/udpSockets';

// There is no GPU here, so the view shows its message for a device without one.
jest.mock('react-native-webgpu', () => require('react-native-webgpu/lib/module/mock'));

const SCENERY = 'assets/bundled/scenery/';

installStorage();
installUdpSockets();
installNativeModule('RNKeyEvent', {});
installNativeModule('RNDocumentPicker', {});
const { files } = installFileSystem();
jest
  .spyOn(NativeModules.ReactNativeFs, 'getConstants')
  .mockReturnValue({ MainBundlePath: 'assets/bundled', DocumentDirectoryPath: '/Documents' });
for (const name of readdirSync(SCENERY))
  files.set(SCENERY + name, readFileSync(SCENERY + name, 'base64'));
const pads = installNativeModule('NativeGamepad', {
  watch() {},
  unwatch() {},
  onPad: nativeEvent(),
  onPadGone: nativeEvent(),
});

const register = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const App = register.mock.lastCall[1]();

/** Lets animations and saves finish. A failure of the app's own would show as a notice. */
async function settle() {
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
}

const button = (name) => screen.getByRole('button', { name });

/** As a screen reader taps, which works the cockpit's keys and ordinary buttons alike. */
async function tap(...names) {
  for (const name of names) {
    await fireEvent(button(name), 'click', { nativeEvent: {}, persist() {} });
    await settle();
  }
}

async function goTo(name) {
  await tap('Menu');
  // The drawer shows itself through animated props, which Jest's views never receive.
  await fireEvent.press(screen.getByRole('button', { name, includeHiddenElements: true }));
  await settle();
}

async function launch(link = null) {
  Linking.getInitialURL.mockResolvedValue(link);
  await render(<App />);
  await settle();
}

const expectHeading = (name) => expect(screen.getAllByRole('heading', { name })).not.toEqual([]);

let complaints;

beforeEach(() => {
  jest.useFakeTimers();
  complaints = jest.spyOn(console, 'error');
});

afterEach(() => {
  expect(complaints).not.toHaveBeenCalled();
  complaints.mockRestore();
});

test('it opens on Fly, and the drawer reaches each destination', async () => {
  await launch();
  await tap('Demo', 'HUD', 'CAT II fog', 'Instructor');
  expect(screen.getAllByText('RVR 350 m')).not.toEqual([]);
  for (const destination of ['Script', 'Labs', 'Settings']) {
    await goTo(destination);
    expectHeading(destination);
  }
  await goTo('Fly');
  expect(button('Demo')).toBeOnTheScreen();
});

test.each(['Airfoil', 'Wing', 'Engine', 'Jet', 'Propeller'])(
  'the %s lab saves a new design',
  async (lab) => {
    await launch('flightsim://labs');
    await tap(lab, 'New');
    await fireEvent.changeText(screen.getByLabelText('Name'), `My ${lab}`);
    await tap('Save', 'Back');
    expect(button(`My ${lab}`)).toBeOnTheScreen();
  },
);

test('the editor opens a new script', async () => {
  await launch('flightsim://script');
  await tap('New');
  expect(button('Check')).toBeOnTheScreen();
});

test.each([
  ['labs/scenarios', 'Scenarios'],
  ['script/ports', 'Port permissions'],
  ['settings/about', 'About'],
  ['settings/udp', 'Pro'],
])('flightsim://%s opens %s', async (path, title) => {
  await launch(`flightsim://${path}`);
  expectHeading(title);
});

test("with Pro, a pad is listed, and its Select works Fly's HUD", async () => {
  await launch('flightsim://settings/controllers');
  await tap('Buy monthly');
  const send = (inputs) => act(() => pads.onPad.emit({ id: '1', name: 'DualSense', inputs }));
  await send({});
  expect(screen.getByText('DualSense')).toBeOnTheScreen();

  await goTo('Fly');
  const selected = screen.queryByRole('button', { name: 'HUD', selected: true }) === null;
  await send({ buttonOptions: 1 });
  expect(screen.getByRole('button', { name: 'HUD', selected })).toBeOnTheScreen();
});

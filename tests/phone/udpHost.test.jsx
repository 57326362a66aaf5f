import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { installStorage } from './support/nativeModules';
import { installUdpSockets } from './support/udpSockets';

installStorage();
const native = installUdpSockets();
const { entitlement } = require('../../src/redux/entitlement');
const { createStore } = require('../../src/redux/store');
const { udpHost } = require('../../src/redux/udpHost');
const { FlightSession } = require('../../src/screens/fly/FlightSession');
const { useUdpHost } = require('../../src/screens/fly/useUdpHost');

const ADDRESS = '192.0.2.7';
const navigation = { isFocused: () => true };

let store, session, hook;
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const openPorts = () => [...native.bound.values()];
const fromHost = (text) =>
  native.receive(49000, { data: Buffer.from(text).toString('base64'), address: ADDRESS, port: 1 });

async function change(action) {
  await act(async () => void store.dispatch(action));
  await wait(100);
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(console, 'log').mockImplementation(() => {});
  store = createStore();
  session = new FlightSession({ conditions: () => store.getState().conditions, onRefused() {} });
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <NavigationContext value={navigation}>{children}</NavigationContext>
    </Provider>
  );
  hook = await renderHook(() => useUdpHost(session), { wrapper });
  await change(entitlement.changed({ proActive: true }));
  expect(openPorts()).toEqual([]);
  await change(udpHost.changed({ address: ADDRESS, enabled: true }));
});

afterEach(async () => {
  await hook.unmount();
  await wait(100);
  expect(openPorts()).toEqual([]);
});

test('the host hears a paused flight, flies it, and hands it back', async () => {
  const frame = JSON.parse(Buffer.from(native.sent.at(-1).base64, 'base64'));
  expect(frame).toMatchObject({ timeS: 0, iasKt: expect.closeTo(93, 0) });

  session.chooseMode('autopilot');
  fromHost('{"aileron":0.2}');
  fromHost('nonsense');
  session.frame(0.2);
  expect(session.flight.controls.aileron).toBe(0.2);
  expect(session.getStatus().mode).toBe('hand');
  await act(async () => [1, 2, 3, 4, 5].forEach(() => session.frame(0.2)));
  await wait(1000);
  const { notices, linkStatus } = store.getState();
  expect(notices).toEqual(['The UDP host fell silent. You have control.']);
  expect(linkStatus.traffic).toMatchObject({ received: 1, ignored: 1 });
});

test('another format takes over the same port, and can end the pause', async () => {
  await change(udpHost.changed({ format: 'xplane' }));
  expect(Buffer.from(native.sent.at(-1).base64, 'base64').toString('latin1', 0, 4)).toBe('DATA');
  fromHost('CMND\0sim/operation/pause_toggle\0');
  expect(session.getStatus().paused).toBe(false);
});

test('the port closes when Pro lapses', async () => {
  expect(openPorts()).toEqual([49000]);
  await change(entitlement.changed({ proActive: false }));
  expect(openPorts()).toEqual([]);
});

test('on iOS the port closes in the background, and opens again after it', async () => {
  const [, onChange] = AppState.addEventListener.mock.calls.at(-1);
  const portsWhen = async (state) => {
    await act(async () => onChange(state));
    await wait(100);
    return openPorts();
  };
  expect([await portsWhen('background'), await portsWhen('active')]).toEqual([[], [49000]]);
});

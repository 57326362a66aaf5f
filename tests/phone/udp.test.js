import { PermissionsAndroid, Platform } from 'react-native';
import { installUdpSockets } from './support/udpSockets';

const native = installUdpSockets();
const { openUdpPort } = require('../../src/services/platform/udp');

const onSendFailed = jest.fn();

let udp;
beforeEach(() => {
  jest.spyOn(console, 'log').mockImplementation(() => {});
  udp = openUdpPort(onSendFailed);
});
afterEach(async () => {
  await udp.close();
  jest.restoreAllMocks();
  expect(native.bound.size).toBe(0);
});

test('bytes cross the bridge unchanged in both directions', async () => {
  const onDatagram = jest.fn();
  await udp.listen(5000, onDatagram);
  native.receive(5000, { data: 'AP+A', address: '192.0.2.7', port: 6000 });
  const [bytes, sender] = onDatagram.mock.calls[0];
  expect([...bytes]).toEqual([0, 255, 128]);
  expect(sender).toMatchObject({ address: '192.0.2.7', port: 6000 });

  udp.send('192.0.2.7', 6000, Uint8Array.of(9, 0, 255, 128).subarray(1));
  await Promise.resolve();
  expect(native.sent).toEqual([
    { fromPort: 5000, base64: 'AP+A', address: '192.0.2.7', port: 6000 },
  ]);
});

test('close then bind of one port does not fail', async () => {
  const stopped = openUdpPort(onSendFailed);
  await stopped.listen(5000, () => {});
  void stopped.close();
  await expect(udp.listen(5000, () => {})).resolves.toBeUndefined();
});

test('a taken port is named', async () => {
  await udp.listen(5000, () => {});
  await expect(openUdpPort(onSendFailed).listen(5000, () => {})).rejects.toThrow(
    'Cannot listen on UDP port 5000: Address already in use',
  );
});

test("Android's send error is reported in words", async () => {
  native.sendError = { key: 'sendError', message: 'ENETUNREACH' };
  const failure = new Promise((resolve) => onSendFailed.mockImplementationOnce(resolve));
  udp.send('192.0.2.7', 6000, Uint8Array.of(1));
  expect(await failure).toBe('Cannot send to 192.0.2.7:6000: ENETUNREACH');
});

describe('on Android', () => {
  function runAndroid(api, answer) {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(api);
    return jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(answer);
  }

  test('17 asks for the local network once for two ports, and only when one is used', async () => {
    const request = runAndroid(37, 'granted');
    await openUdpPort(onSendFailed).close();
    expect(request).not.toHaveBeenCalled();
    await Promise.all([udp.listen(5000, () => {}), udp.listen(5001, () => {})]);
    expect(request.mock.calls).toEqual([['android.permission.ACCESS_LOCAL_NETWORK']]);
  });

  test('a refusal says what to allow', async () => {
    runAndroid(37, 'never_ask_again');
    await expect(udp.listen(5000, () => {})).rejects.toThrow('Nearby devices');
  });

  test('16 does not ask', async () => {
    const request = runAndroid(36, 'denied');
    await udp.listen(5000, () => {});
    expect(request).not.toHaveBeenCalled();
  });
});

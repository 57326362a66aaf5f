import { PermissionsAndroid, Platform } from 'react-native';
import UdpSockets from 'react-native-udp';
import { udpPortsOver, type BindSocket } from '../link/udpPort';

/** Why this platform has no UDP, if it has none. */
export const UDP_UNAVAILABLE: string | undefined = undefined;

/** From Android 17 the local network needs a runtime permission. iOS asks by itself. */
const FIRST_API_THAT_ASKS = 37;

/** Android answers a second request with a refusal while the first prompt is still up. */
let prompt: Promise<string> | undefined;

async function askForLocalNetwork(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < FIRST_API_THAT_ASKS) return;
  prompt ??= PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.ACCESS_LOCAL_NETWORK,
  ).finally(() => (prompt = undefined));
  if ((await prompt) !== PermissionsAndroid.RESULTS.GRANTED) {
    throw new Error('allow "Nearby devices" for this app in the system settings');
  }
}

/** The library's Android side reports plain objects. */
const asError = ({ message }: { message: string }) => new Error(message);

const bind: BindSocket = async (port, onDatagram) => {
  await askForLocalNetwork();
  const socket = UdpSockets.createSocket({ type: 'udp4' });
  const close = () =>
    new Promise<void>((resolve) => {
      socket.on('error', () => resolve());
      socket.close(resolve);
    });
  socket.on('message', onDatagram);
  await new Promise((resolve, reject) => {
    socket.on('error', reject).on('listening', resolve).bind(port);
  }).catch(async (error: Error) => {
    await close();
    throw asError(error);
  });
  return {
    send: (to, bytes, done) =>
      socket.send(bytes, 0, bytes.length, to.port, to.address, (error) =>
        done(error && asError(error)),
      ),
    close,
  };
};

export const openUdpPort = udpPortsOver(bind);

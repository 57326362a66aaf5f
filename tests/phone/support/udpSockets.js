import { emitFromNative, installNativeModule } from './nativeModules';

/** react-native-udp's native side: every answer comes later, and a close takes longest. */
export function installUdpSockets() {
  const bound = new Map();
  const native = {
    /** Each open socket's port, by the library's id for it. */
    bound,
    sent: [],
    sendError: undefined,
    receive(port, datagram) {
      const [id] = [...bound].find(([, boundPort]) => boundPort === port);
      emitFromNative(`udp-${id}-data`, datagram);
    },
  };
  installNativeModule('UdpSockets', {
    createSocket() {},
    bind(id, port, address, _, answer) {
      setTimeout(() => {
        if ([...bound.values()].includes(port)) return answer('Address already in use');
        bound.set(id, port);
        answer(null, { address, port });
      }, 1);
    },
    send(id, base64, port, address, answer) {
      native.sent.push({ fromPort: bound.get(id), base64, port, address });
      setTimeout(() => answer(native.sendError), 1);
    },
    close: (id, answer) => setTimeout(() => answer(void bound.delete(id)), 20),
  });
  return native;
}

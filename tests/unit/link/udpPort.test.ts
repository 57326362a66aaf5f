import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { nodeUdp } from '../../../tools/cli/nodeUdp';
import { freeUdpPort, LOOPBACK, loopbackSocket } from '../../support/loopback';
import { recordingUdp } from '../../support/recordingUdp';

const eventually = (check) => vi.waitFor(check, { timeout: 20_000 });

describe('a UDP port on real sockets', () => {
  const open = nodeUdp(LOOPBACK);
  let peer, udp, failures;
  beforeEach(async () => {
    peer = await loopbackSocket();
    failures = [];
    udp = open((message) => failures.push(message));
  });
  afterEach(() => Promise.all([peer.close(), udp.close()]));

  it('names the sender, and answers from the port that it listens on', async () => {
    const port = await freeUdpPort();
    await udp.listen(port, (bytes, sender) => udp.send(sender.address, sender.port, bytes));
    await peer.send(port, 'echo');
    await eventually(() => expect(peer.received).toHaveLength(1));
    expect(String(peer.received[0].bytes)).toBe('echo');
    expect(peer.received[0].sender.port).toBe(port);
  });

  it('delivers, in order, what was sent just before closing', async () => {
    for (const byte of [1, 2, 3]) udp.send(LOOPBACK, peer.port, Uint8Array.of(byte));
    await udp.close();
    await eventually(() => expect(peer.received.map(({ bytes }) => bytes[0])).toEqual([1, 2, 3]));
  });

  it('says which port is taken', async () => {
    await expect(udp.listen(peer.port, () => {})).rejects.toThrow(
      `Cannot listen on UDP port ${peer.port}: bind EADDRINUSE`,
    );
  });

  it('reports a repeated failure once, and sends again afterwards', async () => {
    for (let i = 0; i < 3; i++) udp.send(LOOPBACK, peer.port, new Uint8Array(70_000));
    udp.send(LOOPBACK, peer.port, Uint8Array.of(1));
    await eventually(() => expect(peer.received).toHaveLength(1));
    expect(failures).toEqual([expect.stringContaining('EMSGSIZE')]);
  });
});

describe('a UDP port', () => {
  it('binds a port that was closed a moment ago, and only the new listener hears', async () => {
    const network = recordingUdp();
    const [first, second] = [vi.fn(), vi.fn()];
    const stopped = network.open(() => {});
    void stopped.listen(5000, first);
    void stopped.close();
    await network.open(() => {}).listen(5000, second);
    network.inject(5000, 'hello');
    expect(first).not.toHaveBeenCalled();
    expect(second).toHaveBeenCalledOnce();
  });

  it('bounds the datagrams that wait for a socket to open', async () => {
    const network = recordingUdp();
    const onSendFailed = vi.fn();
    const udp = network.open(onSendFailed);
    for (let i = 0; i < 12_000; i++) udp.send(LOOPBACK, 5000, Uint8Array.of(0));
    await network.settled();
    expect(network.sent).toHaveLength(10_000);
    expect(onSendFailed).toHaveBeenCalledExactlyOnceWith(expect.stringContaining('too many'));
  });
});

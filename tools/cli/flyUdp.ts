import { InvalidArgumentError, Option } from 'commander';
import { LINK_FORMATS, udpHostSchema, type LinkFormat } from '../../src/services/link/udpHost';
import type { UdpEndpoint } from '../../src/services/link/udpPort';
import { parseDecimal } from '../../src/utils/text';
import type { FlyExtension } from './flyExtension';
import { integerIn } from './io';

const LOOPBACK = '127.0.0.1';
const ALL_INTERFACES = '0.0.0.0';
const ANY_FREE_PORT = 0;

interface UdpOptions {
  udp?: LinkFormat;
  udpHost?: UdpEndpoint;
  udpListen?: number;
}

function parseEndpoint(text: string): UdpEndpoint {
  const [name, port = '', ...rest] = text.split(':');
  if (rest.length > 0) throw new InvalidArgumentError('Give an IPv4 address and a port.');
  const endpoint = udpHostSchema
    .pick({ address: true, port: true })
    .safeParse({ address: name === 'localhost' ? LOOPBACK : name, port: parseDecimal(port) });
  if (!endpoint.success) throw new InvalidArgumentError(endpoint.error.issues[0].message);
  return endpoint.data;
}

export const udpExtension: FlyExtension = {
  addOptions(command) {
    command
      .addOption(new Option('--udp <format>', 'link to a host over UDP').choices(LINK_FORMATS))
      .option(
        '--udp-host <host:port>',
        'where state goes; no other address is heard',
        parseEndpoint,
      )
      .option('--udp-listen <port>', 'where controls come (default: any)', integerIn(1024, 65535));
  },

  async attach(flight, { udp: format, udpHost, udpListen }: UdpOptions) {
    if (!format && !udpHost && !udpListen) return undefined;
    if (!format || !udpHost) throw new Error('A UDP link needs both --udp and --udp-host.');
    const { HostLink } = await import('../../src/services/link/hostLink');
    const { nodeUdp } = await import('./nodeUdp');

    const pilotIsAutopilot = flight.autopilot.engaged;
    const link = new HostLink(
      flight,
      { ...udpHost, format, listenPort: udpListen ?? ANY_FREE_PORT },
      nodeUdp(udpHost.address.startsWith('127.') ? LOOPBACK : ALL_INTERFACES),
      {
        onSendFailed: console.error,
        onHandBack() {
          if (pilotIsAutopilot) flight.engageAutopilot();
        },
      },
    );
    await link.open();
    return { result: () => ({ udp: link.traffic }), close: () => link.close() };
  },
};

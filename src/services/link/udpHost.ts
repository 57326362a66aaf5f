import { z } from 'zod';

export const LINK_FORMATS = ['json', 'xplane'] as const;
export type LinkFormat = (typeof LINK_FORMATS)[number];

const FIRST_MULTICAST_OCTET = 224;
const PORT_RULE = 'Give a port from 1024 to 65535.';

// Not a name: a datagram carries only its sender's address, and that is what it is accepted by.
const address = z.ipv4('Give an IPv4 address, such as 192.168.1.20.').refine((text) => {
  const firstOctet = parseInt(text, 10);
  return firstOctet > 0 && firstOctet < FIRST_MULTICAST_OCTET;
}, 'Give the address of one computer.');

const port = z.int(PORT_RULE).min(1024, PORT_RULE).max(65535, PORT_RULE);

export const udpHostSchema = z.object({
  address,
  /** Where the host listens. */
  port,
  /** Where the simulator listens. */
  listenPort: port,
  format: z.enum(LINK_FORMATS),
});
export type UdpHost = z.infer<typeof udpHostSchema>;

import { z } from 'zod';

export const PORT_RANGE = { min: 1024, max: 65_535 };
const PORT_RULE = `Give a whole number from ${PORT_RANGE.min} to ${PORT_RANGE.max}.`;

export const portSchema = z
  .number(PORT_RULE)
  .int(PORT_RULE)
  .min(PORT_RANGE.min, PORT_RULE)
  .max(PORT_RANGE.max, PORT_RULE);

export type PortDirection = 'send' | 'receive';

export const portPermissionSchema = z.object({
  id: z.string(),
  port: portSchema,
  direction: z.enum(['send', 'receive', 'both']),
  enabled: z.boolean(),
});
export type PortPermission = z.infer<typeof portPermissionSchema>;

export const permits = (permissions: PortPermission[], port: number, wanted: PortDirection) =>
  permissions.some(
    ({ direction, enabled, ...permission }) =>
      enabled && permission.port === port && (direction === wanted || direction === 'both'),
  );

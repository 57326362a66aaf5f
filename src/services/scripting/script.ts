import { z } from 'zod';
import { newId } from '../../utils/random';

const LONGEST_NAME = 80;

export const scriptSchema = z.object({
  id: z.string(),
  name: z.string(),
  source: z.string(),
  isExample: z.literal(false),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  lastCheckOk: z.boolean(),
});
export type Script = z.infer<typeof scriptSchema>;

const STARTER = `-- step() runs 240 times a second.
function step(dt)
end

-- draw() runs once a frame.
function draw()
  local speed = math.floor(state.iasKt)
  screen.text(0.02, 0.05, speed .. " kt")
end
`;

/** Why a script cannot have this name, if it cannot. Files go by id, so any character will do. */
export function nameFault(name: string, others: readonly Script[]): string | undefined {
  if (name === '') return 'Give the script a name.';
  if (name.length > LONGEST_NAME) return `Use at most ${LONGEST_NAME} characters.`;
  return others.some((other) => other.name === name) ? 'Another script has this name.' : undefined;
}

/** `wanted`, with a number after it if another script has that name. */
function freeName(wanted: string, others: readonly { name: string }[]): string {
  const taken = new Set(others.map(({ name }) => name));
  let name = wanted;
  for (let n = 2; taken.has(name); n++) name = `${wanted} ${n}`;
  return name;
}

/** A new script, or a copy of `original`. */
export function createScript(
  others: readonly Script[],
  original?: { name: string; source: string; lastCheckOk?: boolean },
): Script {
  const now = new Date().toISOString();
  return {
    id: newId(),
    name: freeName(original ? `${original.name} copy` : 'New script', others),
    source: original?.source ?? STARTER,
    isExample: false,
    createdAt: now,
    updatedAt: now,
    lastCheckOk: original?.lastCheckOk ?? true,
  };
}

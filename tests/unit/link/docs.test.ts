import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { format } from 'prettier';
import { expect, it } from 'vitest';
import { JSON_VARIABLES } from '../../../src/services/link/jsonFormat';
import { COMMANDS } from '../../../src/services/link/xplane/commands';
import { DATA_GROUPS } from '../../../src/services/link/xplane/dataGroups';
import { DATAREFS } from '../../../src/services/link/xplane/datarefs';

const PAGE = resolve('docs/udp.md');

const code = (text) => `\`${text}\``;

const table = (header, rows) =>
  [header, header.map(() => '---'), ...rows].map((cells) => `| ${cells.join(' | ')} |`).join('\n');

/** A variable's own unit is in the first table, so only another one is given. */
function cell({ name, unit, write }) {
  const own = JSON_VARIABLES.find((variable) => variable.name === name);
  const text = (own ? code(name) : name) + (unit && unit !== own?.unit ? ` (${unit})` : '');
  return write ? `**${text}**` : text;
}

const TABLES = {
  variables: table(
    ['Name', 'Unit', 'Meaning', 'Writable'],
    JSON_VARIABLES.map((one) => [code(one.name), one.unit, one.meaning, one.write ? 'yes' : '']),
  ),
  groups: [...DATA_GROUPS]
    .map(([group, slots]) => {
      const used = slots.flatMap((variable, slot) => (variable ? `${slot} ${cell(variable)}` : []));
      return `- Group ${group}: ${used.join(', ') || 'all unused'}`;
    })
    .join('\n'),
  datarefs: table(
    ['Dataref', 'Value'],
    [...DATAREFS]
      .filter(([name]) => !/\[[2-7]]$/.test(name))
      .map(([name, variable]) => [code(name), cell(variable)]),
  ),
  commands: [...COMMANDS.keys()].map((name) => `- ${code(name)}`).join('\n'),
};

it('docs/udp.md has the current tables (`npx vitest run -u link/docs` writes them)', async () => {
  const page = readFileSync(PAGE, 'utf8').replace(
    /(<!-- table: (\w+) -->)[^]*?(<!-- end -->)/g,
    (_, start, name, end) => [start, TABLES[name], end].join('\n\n'),
  );
  await expect(await format(page, { parser: 'markdown' })).toMatchFileSnapshot(PAGE);
});

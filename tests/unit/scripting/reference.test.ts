import { resolve } from 'node:path';
import { format } from 'prettier';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { aircraftSchema } from '../../../src/services/flight/aircraft';
import { LIGHT_TWIN } from '../../../src/services/flight/lightTwin';
import { VARIABLES } from '../../../src/services/flight/variables';
import { isSwitch } from '../../../src/services/scripting/flightServices';
import { WEATHER_FIELDS } from '../../../src/services/scripting/weatherServices';
import { CONDITION_RANGES, LIGHT_SYSTEMS } from '../../../src/services/weather/conditions';

const code = (text) => `\`${text}\``;
const table = (header, rows) =>
  [header, header.map(() => '---'), ...rows].map((cells) => `| ${cells.join(' | ')} |`).join('\n');

const variableTable = (variables) =>
  table(
    ['Name', 'Unit', 'Meaning'],
    variables.map((one) =>
      isSwitch(one)
        ? [code(one.name), 'boolean', one.meaning.replace('1 is', 'true is')]
        : [code(one.name), one.unit, one.meaning],
    ),
  );

function rangeOf({ type, minimum, maximum, items, properties, const: only }) {
  if (only) return code(`"${only}"`);
  if (type === 'array') return `list of ${items.type === 'array' ? 'lists' : rangeOf(items)}`;
  if (type === 'object') return code(`{${Object.keys(properties).join(', ')}}`);
  return minimum === undefined ? type : `${minimum} to ${maximum}`;
}

/** A row for each field, with the twin's value where it has one. */
function fieldRows(schema, twin, path) {
  const kinds = schema.oneOf ?? schema.anyOf;
  if (kinds) {
    const own = (kind) => (kind.properties.kind.const === twin.kind ? twin : undefined);
    return kinds.flatMap((kind) => fieldRows(kind, own(kind), path));
  }
  if (schema.type === 'object') {
    return Object.entries(schema.properties).flatMap(([name, field]) =>
      fieldRows(field, twin?.[name], [...path, name]),
    );
  }
  const shown = typeof twin === 'number' ? Number(twin.toPrecision(4)) : twin;
  return [[code(path.join('.')), rangeOf(schema), typeof shown === 'object' ? '' : shown]];
}

const weatherRow = (name) => {
  const range = CONDITION_RANGES[name];
  return [code(name), range ? `${range.min} to ${range.max}` : 'boolean'];
};

const PAGE = `# Script reference

The names that a [script](scripting.md) can use. \`npx vitest run -u scripting/reference\` writes this
page from the app's own tables.

## state

${variableTable(VARIABLES.filter(({ write }) => !write))}

## controls

Each can be read from \`state\` too.

${variableTable(VARIABLES.filter(({ write }) => write))}

## weather

Numbers are rounded to whole ones. \`timeOfDay\` is in minutes after midnight, and \`windDir\` is magnetic.

${table(['Name', 'Range'], WEATHER_FIELDS.map(weatherRow))}

## lights

\`step\` runs from 1 to 5. These are true while the system works: ${LIGHT_SYSTEMS.map(code).join(', ')}.

## aircraft.define

Give only what differs from the light twin. A list replaces the twin's, and so does an engine of
another \`kind\`, which then needs all of that kind's fields. Derivatives are per radian, in stability
axes; see the [flight model](flight-model.md).

${table(['Field', 'Range', 'Light twin'], fieldRows(z.toJSONSchema(aircraftSchema), LIGHT_TWIN, []))}
`;

it('docs/scripting-reference.md is current', async () => {
  const page = await format(PAGE, { parser: 'markdown' });
  await expect(page).toMatchFileSnapshot(resolve('docs/scripting-reference.md'));
});

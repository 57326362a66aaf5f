import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { fss } from '../support/fss';

const folder = mkdtempSync(join(tmpdir(), 'fss-designs-'));
afterAll(() => rmSync(folder, { recursive: true }));

const example = (name) => JSON.parse(readFileSync(`examples/${name}.json`, 'utf8'));

function run(command, content) {
  const path = join(folder, 'design.json');
  writeFileSync(path, typeof content === 'string' ? content : JSON.stringify(content));
  return fss(command, path);
}

describe('fss propeller, engine and jet', () => {
  it('print a propeller curve', () => {
    const [{ curve }] = fss('propeller', 'examples/propeller.json').results;
    expect(Object.keys(curve[0])).toEqual(['J', 'eta', 'ct', 'cp']);
    expect(Math.max(...curve.map(({ eta }) => eta))).toBeCloseTo(0.85, 1);
  });

  it('print an engine map', () => {
    const [{ map }] = fss('engine', 'examples/engine.json').results;
    expect(map).toHaveLength(50);
    expect(map[0].shaftW).toBeCloseTo(example('engine').params.powerW, 0);
  });

  it('print a jet on and off design, from a record as the app stores it too', () => {
    const [{ design, offDesign }] = fss('jet', 'examples/jet.json').results;
    expect(offDesign).toHaveLength(10);
    const record = { version: 1, data: { id: 'a', name: 'Jet', ...example('jet'), results: null } };
    expect(run('jet', `\ufeff${JSON.stringify(record)}\r\n`).results[0].design).toEqual(design);
  });

  it.each([
    ['propeller', 'blades: 2', /JSON/],
    ['engine', 'null', /expected object/],
    ['engine', { type: 'ramjet' }, /type: /],
    ['propeller', { ...example('propeller'), blades: 2.5 }, /blades: /],
    [
      'propeller',
      { ...example('propeller'), sections: example('propeller').sections.reverse() },
      /sections.1.r: /,
    ],
    [
      'jet',
      { ...example('jet'), stages: { ...example('jet').stages, turbineInletK: 750 } },
      /cannot drive/,
    ],
  ])('refuse a bad %s in one line (%#)', (command, content, cause) => {
    const { status, stdout, stderr } = run(command, content);
    expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
    expect(stderr.trim().split('\n')).toEqual([expect.stringMatching(cause)]);
  });
});

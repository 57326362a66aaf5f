// The guarded libraries against the untouched ones of the reference interpreter.
import fc from 'fast-check';
import { LuaFactory } from 'wasmoon';
import { expect, it } from 'vitest';
import { scriptFlight } from '../../support/scriptFlight';
import { hostOnFakeClock } from './host';

const reference = await new LuaFactory().createEngine();
const BATCH = 250;

const SHOW = `local function show(ok, ...)
  local values = table.pack(...)
  for i = 1, values.n do values[i] = ("%q"):format(values[i]) end
  print(ok and "=" .. table.concat(values, ","):gsub("\\n", "n") or "error")
end
local function all(...) local t = {} for a, b in string.gmatch(...) do t[#t + 1] = a .. "|" .. tostring(b) end return table.concat(t, ";") end
local function list(n) local t = {} for i = 1, n do t[i] = i * 7 % 10 end return t end
local function digest(t) local sum = 0 for k, v in pairs(t) do sum = sum + k * k * (v + 1) end return sum end
`;

function expectSameResults(calls, count) {
  const bodies = fc.sample(calls, { numRuns: count, seed: 54 });
  for (let at = 0; at < count; at += BATCH) {
    const batch = bodies.slice(at, at + BATCH);
    const source = SHOW + batch.map((body) => `show(pcall(function() ${body} end))`).join('\n');
    const wanted = [];
    reference.global.set('print', (line) => void wanted.push(line));
    reference.doStringSync(source);
    const { run, output } = scriptFlight(hostOnFakeClock, source);
    const labelled = (lines) => lines.map((line, i) => `${batch[i]} -> ${line}`);
    expect(labelled(output().split('\n'))).toEqual(labelled(wanted));
    void run.stop();
  }
}

it('patterns matched in Lua give what C gives', () => {
  const joined = (part, maxLength) => fc.array(part, { maxLength }).map((parts) => parts.join(''));
  const single = fc.constantFrom(
    'a',
    'b',
    '.',
    '%d',
    '%a',
    '%s',
    '%S',
    '[ab]',
    '[^a]',
    '[%d(]',
    '[]a]',
    '%(',
    '^',
    '$',
  );
  const item = fc.oneof(
    {
      weight: 6,
      arbitrary: fc
        .tuple(single, fc.constantFrom('', '', '*', '+', '-', '?'))
        .map((p) => p.join('')),
    },
    { weight: 1, arbitrary: fc.constantFrom('%b()', '%f[%w]', '()', '([ab])%1') },
  );
  const part = fc.oneof(
    item,
    item,
    joined(item, 2).map((inner) => `(${inner})`),
  );
  // These match nothing, but put the worst case past what is left to C.
  const costly = 'z*'.repeat(18);
  const pattern = fc
    .tuple(fc.constantFrom('', '', '^'), joined(part, 4), fc.constantFrom('', '', '$'))
    .map(([start, body, end]) => start + body + costly + end)
    .filter((text) => !/\(.*\(\[ab\]\)%1/.test(text));
  const subject = joined(fc.constantFrom(...'aaabb1 ()^$'), 12).map((text) => text || 'a');
  const init = fc.integer({ min: -14, max: 14 });
  const replacement = fc.constantFrom(
    '"<%0>"',
    '"%1%%"',
    '{a = "A", b = false}',
    'function(a, b) return b end',
  );
  const calls = fc
    .tuple(subject, pattern, init, replacement, fc.nat(3))
    .map(
      ([s, p, n, r, kind]) =>
        [
          `return string.find("${s}", "${p}", ${n})`,
          `return string.match("${s}", "${p}", ${n})`,
          `return all("${s}", "${p}", ${n})`,
          `return string.gsub("${s}", "${p}", ${r}, ${n + 10})`,
        ][kind],
    );
  expectSameResults(calls, 3000);
});

it('long table operations done in Lua give what C gives', () => {
  const index = fc.oneof(fc.integer({ min: -2, max: 700 }), fc.constantFrom(0, 1, 600, 601, 602));
  const calls = fc.tuple(index, index, index, fc.nat(4)).map(([i, j, k, kind]) => {
    const call = [
      `table.insert(t, ${i}, 5)`,
      `table.remove(t, ${i})`,
      `table.move(t, ${i}, ${j}, ${k}) == t`,
      `table.concat(t, "", ${i}, ${j})`,
      `table.sort(t, ${i % 2 ? 'function(a, b) return a > b end' : 'nil'})`,
    ][kind];
    return `local t = list(600) local result = ${call} return result, digest(t)`;
  });
  expectSameResults(calls, 500);
});

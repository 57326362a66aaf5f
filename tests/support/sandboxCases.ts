// The cases that both interpreters must pass: wasmoon under Vitest, and the phone's C++.
import { EXAMPLES } from '../../src/services/scripting/examples';
import { scriptFlight } from './scriptFlight';

const FREEZE_MS = 1000;
const CUT_OFF = /overran its|not enough memory|too (long|many)|at most|stack overflow/;
const MEGABYTE = 'local big = ("a"):rep(1000):rep(1000)';

/** Each is tried both while loading and in step(), after its set-up. */
const RUNAWAYS = {
  'an endless loop': 'while true do end',
  'a goto loop': '::again:: goto again',
  'endless tail calls': 'local function f() return f() end f()',
  'endless recursion': 'local function f() return 1 + f() end f()',
  'a loop in pcall': 'while true do pcall(function() while true do end end) end',
  'recursion through pcall': 'local function f() pcall(f) pcall(f) end f()',
  'a looping error handler': 'while true do xpcall(error, function() while true do end end) end',
  'a loop under a looping handler':
    'local function spin() while true do end end xpcall(spin, spin)',
  'a loop in a coroutine':
    'while true do coroutine.resume(coroutine.create(function() while true do end end)) end',
  'a tree of short coroutines':
    'local function f() for _ = 1, 2 do coroutine.resume(coroutine.create(f)) end end f()',
  'a looping __close in a coroutine':
    'coroutine.wrap(function() local x <close> = setmetatable({}, {__close = function() while true do end end}) while true do end end)()',
  'a __close that opens another':
    'local function f() local x <close> = setmetatable({}, {__close = f}) while true do end end f()',
  'a growing table': 'local t = {} while true do t[#t + 1] = {} end',
  'a doubling string': 'local s = "x" while true do s = s .. s end',
  'caught failures to allocate': [
    MEGABYTE,
    'while true do pcall(function() return big .. big end) end',
  ],
  'garbage on a full heap':
    'local t = {} pcall(function() while true do t[#t + 1] = ("x"):rep(99):rep(999) end end) pcall(function() while true do t = {t} end end) while true do local _ = {} end',
  'a huge string.rep': 'local s = ("x"):rep(1e12)',
  'repeated empty strings': 'while true do local s = (""):rep(1e15) end',
  'a loop of upper': [MEGABYTE, 'while true do big:upper() end'],
  'a loop of %q': [MEGABYTE, 'while true do ("%q"):format(big:sub(9)) end'],
  'a loop of comparisons': [MEGABYTE, 'local other = big .. "b" while big < other do end'],
  'a quadratic pattern': [MEGABYTE, 'big:find(".-x")'],
  'an exponential pattern': '("a"):rep(40):match(("a?"):rep(40) .. ("a"):rep(40) .. "b")',
  'a balance that never closes': '("("):rep(1e5):gsub("%b()", "")',
  'a plain search for a long needle': [MEGABYTE, 'big:find(big:sub(500000) .. "b", 1, true)'],
  'a huge table.move': 'table.move({}, 1, 1e15, 2)',
  'an insert into a false length':
    'table.insert(setmetatable({}, {__len = function() return 1e15 end}), 1, 0)',
  'an endless table.concat': 'table.concat(setmetatable({}, {__index = rawlen}), "", 1, 1e15)',
  'a sort of a false length':
    'table.sort(setmetatable({}, {__len = function() return 2e9 end, __index = rawlen, __newindex = rawlen}))',
  'an endless reader for load': 'while true do load(function() return " " end) end',
  'source that is slow to compile': 'while true do load("return a" .. (" or a"):rep(1e5)) end',
  'a flood of print': 'while true do print("x") end',
};

const runaways = Object.entries(RUNAWAYS).flatMap(([name, code]) => {
  const [setUp, body] = Array.isArray(code) ? code : ['', code];
  return [
    { name: `${name} while loading`, source: `${setUp}; ${body}` },
    { name: `${name} in step()`, source: `${setUp} function step() ${body} end` },
  ].map((runaway) => ({ ...runaway, status: 'stopped', shows: CUT_OFF }));
});

const stops = (name, source, shows) => ({ name, source, shows, status: 'stopped' });
const runs = (name, source, shows) => ({ name, source, shows, status: 'running' });
const REFUSED_PATHS = [
  '../a',
  '/a',
  'b/../../a',
  '..\\\\a',
  'C:/a',
  '.saved/a',
  'a\\0b',
  'a.LUA',
  '',
];

// prettier-ignore
export const SANDBOX_CASES = [
  ...runaways,
  ...REFUSED_PATHS.map((path) =>
    runs(`the path "${path}" is refused`, `\nprint((io.open("${path}", "w")))`, /^Line 2: sandbox: .* refused.*\nnil$/)),
  runs('it is Lua 5.4', 'local x <const> = 7 // 2 print(_VERSION, x, 1 << 62, 3 / 1)', /^Lua 5.4\t3\t4611686018427387904\t3.0$/),
  runs('the system is out of reach',
    'print(os, debug, package, require, dofile, loadfile, io.popen, string.dump, ("").dump, load("return os")())',
    /^(nil\t){9}nil$/),
  runs('binary chunks do not load', 'print(load("\\27Lua"))', /^nil\t.*binary chunk/),
  stops('__gc is refused', 'setmetatable({}, {__gc = print})', /^Line 1: __gc/),
  stops('the collector cannot be driven', 'collectgarbage()', /^Line 1: only collectgarbage/),
  stops('an error object is not asked for its text',
    '\nerror(setmetatable({}, {__tostring = function() while true do end end}))', /^Line 2: error object/),
  stops('the heap is capped',
    'local t, big = {}, ("a"):rep(1000):rep(100) function step() t[#t + 1] = big .. #t assert(#t < 168) end',
    /^not enough memory/),
  runs('garbage does not count against the cap',
    'local big = ("a"):rep(1000):rep(100) function step() local _ = big .. state.timeS end', /^$/),
  runs('a script that replaces the libraries harms only itself',
    'for _, t in ipairs{string, table, math} do for k in pairs(t) do t[k] = nil end end\n' +
    'local say, G = print, _G for k in pairs(G) do if k ~= "controls" then G[k] = nil end end say("on") function step() controls.flaps = 1 end',
    /^on$/),
  runs('any bytes can be printed', 'print("é✈", "\\255\\0")', /^é✈\t\uFFFD/),
  runs('a coroutine lives across steps',
    'local f = coroutine.wrap(function() for i = 1, 3 do coroutine.yield(i) end print("done") while true do coroutine.yield() end end) function step() f() end',
    /^done$/),
  runs('files read back as in standard Lua',
    `local f = assert(io.open("a.txt", "w")) f:write("one\\n", 2, " ", 3.5, "\\n\\0\\255") f:close()
     f = assert(io.open("./b/../a.txt")) print(f:read("l", "n", "n")) print(f:read("a"):byte(1, -1)) print(f:read(1), f:seek("end"))
     print(io.open("none"))`,
    /^one\t2\t3.5\n10\t0\t255\nnil\t12\nnil\tnone: No such file/),
  stops('a misspelt variable names its line', 'function step()\n local _ = state.altitude\nend', /^Line 2: state.altitude does not exist \(did you mean altFt or altM/),
  stops('a misspelt control names its line', 'function step()\n controls.elevater = 0\nend', /^Line 2: controls.elevater does not exist/),
  stops('state is read-only', 'state.altM = 0', /^Line 1: state.altM is read-only/),
  ...['0/0', '1/0', 'nil', '"1"'].map((value) =>
    stops(`a control of ${value} is an error`, `function step()\n controls.rudder = ${value}\nend`, /^Line 2: controls.rudder must be a finite number/)),
  stops('a coefficient of NaN is an error', 'function aerodynamics(c)\n c.lift = 0/0\nend', /^Line 2: coefficients.lift must be a finite/),
  stops('a misspelt aircraft field names its line', '\naircraft.define{wing = {span = 9}}', /^Line 2: aircraft.define: wing.*span/),
  stops('an aircraft that cannot fly says so', 'aircraft.define{massKg = 90000}', /trim|lift|stall/i),
  stops('weather out of range is an error', 'weather.rvrM = 1', /^Line 1: weather.rvrM/),
  stops('UDP needs a permitted port', '\nudp.receive(5000)', /^Line 2: sandbox: UDP port 5000 is not permitted/),
  stops('a library error names the script line', '\n\nstring.upper()', /^Line 3: bad argument #1/),
  runs('bug report 12: an empty script flies', '', /^$/),
  stops('bug report 12: a syntax error is reported', 'function step()\n', /^Line 2: 'end' expected/),
  stops('bug report 12: step must be a function', 'step = 1', /step must be a function/),
  ...['step', 'draw', 'aerodynamics'].flatMap((name) => [
    stops(`bug report 12: an error in ${name}() is reported`, `function ${name}()\n error("boom")\nend`, /^Line 2: boom\nScript stopped/),
    stops(`bug report 12: a loop in ${name}() is cut off`, `function ${name}()\n while true do end\nend`, /^(Line 2: .* overran .*\n){3}Script stopped/),
  ]),
  ...EXAMPLES.map(({ name, source }) => ({ ...runs(`the example ${name} runs`, source, /^(?![^]*overran)/), seconds: 2 })),
];

/** What went wrong with a case, if anything did. */
export function faultIn({ source, status, shows, seconds = 1 }, host, cpuMs) {
  const startMs = cpuMs();
  const { flight, run, fly, output } = scriptFlight(host, source);
  fly(seconds);
  const tookMs = cpuMs() - startMs;
  const seen = run.status;
  void run.stop();
  if (seen !== status) return `it is ${seen}: ${output()}`;
  if (!shows.test(output())) return `the console shows: ${output()}`;
  if (flight.outcome !== 'flying' || flight.state.timeS < seconds - 0.01) return 'the flight ended';
  if (status === 'stopped' && tookMs > FREEZE_MS) return `it froze the app for ${tookMs} ms`;
  return undefined;
}

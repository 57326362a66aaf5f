-- state, controls and the aerodynamic coefficients, which cross as packed doubles.
local fail = require("errors").fail
local strict = require("strict")
local wire = require("wire")
local names, finite, type, pack, unpack = wire.names, strict.finite, type, string.pack, string.unpack

-- One compiled statement moves a whole table, several times faster than a loop would.
local function compile(template, fields)
  local list, switches = {}, {}
  for index, field in ipairs(fields) do
    list[index] = "t." .. field.name
    switches[index] = field.isSwitch and ("t.%s = t.%s ~= 0"):format(field.name, field.name) or ""
  end
  local body = template:gsub("%u+", { FIELDS = table.concat(list, ","), SWITCHES = table.concat(switches, " ") })
  local chunk = load("local pack, unpack, format = ... return function(t, bytes, at) " .. body .. " end")
  return chunk(pack, unpack, "<" .. ("d"):rep(#fields))
end

local PACK, UNPACK = "return pack(format, FIELDS)", "FIELDS = unpack(format, bytes, at)"
local unpackState = compile(UNPACK .. " SWITCHES", names.sent)
local packControls, unpackControls = compile(PACK, names.writable), compile(UNPACK, names.writable)
local packCoefficients, unpackCoefficients = compile(PACK, names.coefficients), compile(UNPACK, names.coefficients)
local UNWRITTEN = pack("<d", 0 / 0):rep(#names.writable)

local function byName(fields)
  local members = {}
  for _, field in ipairs(fields) do members[field.name] = field end
  return members
end

local values, written, coefficients = {}, {}, {}
local writable = byName(names.writable)
local mayControl

-- Only the variables that the source names are sent with each call.
local function readUnsent(name)
  local value = wire.ask("read", name)
  return type(value) == "number" and value + 0.0 or value
end

local function writeControl(_, name, value)
  local variable = writable[name]
  if not mayControl then fail("controls can be set only in step() or while the script loads") end
  if variable.isSwitch and (value == true or value == false) then value = value and 1 or 0 end
  if type(value) ~= "number" or value - value ~= 0 then finite(value, "controls.", name) end
  written[name] = value
end

local function readControl(name, variable)
  local value = written[name]
  if value ~= value then return values[name] end
  if variable.isSwitch then return value >= 0.5 end
  return value
end

local function writeCoefficient(_, name, value)
  coefficients[name] = coefficients[name] and finite(value, "coefficients.", name)
end

local flight = {
  stateBytes = 8 * #names.sent,
  state = strict.view("state", byName(names.variables), nil, readUnsent, values),
  controls = strict.view("controls", writable, writeControl, readControl),
  coefficients = strict.view("coefficients", coefficients, writeCoefficient),
}

--- Takes the state from a message, and forgets what the last call wrote.
function flight.begin(message, at, controlling)
  unpackState(values, message, at)
  unpackControls(written, UNWRITTEN)
  mayControl = controlling
end

--- NaN stands for a control that was not written.
function flight.packControls() return packControls(written) end
function flight.packCoefficients() return packCoefficients(coefficients) end
function flight.unpackCoefficients(message, at) unpackCoefficients(coefficients, message, at) end

return flight

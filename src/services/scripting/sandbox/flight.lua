-- state, controls and the aerodynamic coefficients, which cross as packed doubles.
local fail = require("errors").fail
local strict = require("strict")
local finite, next, type = strict.finite, next, type
local pack, rep, unpack, concat = string.pack, string.rep, string.unpack, table.concat

local names = require("wire").names

--- Compiles one assignment that fills a table from packed doubles, which is the quickest way.
local function unpacker(fields)
  local targets, switches = {}, {}
  for index, field in ipairs(fields) do
    targets[index] = "t." .. field.name
    switches[index] = field.isSwitch and ("t.NAME = t.NAME ~= 0"):gsub("NAME", field.name) or ""
  end
  local source = "local unpack, format = ... return function(t, bytes, at) %s = unpack(format, bytes, at) %s end"
  return load(source:format(concat(targets, ","), concat(switches, " ")))(unpack, "<" .. rep("d", #fields))
end

local unpackState, unpackCoefficients = unpacker(names.variables), unpacker(names.coefficients)
local values, writable, written, coefficients = {}, {}, {}, {}
for index, variable in ipairs(names.variables) do
  variable.index = index - 1
  if variable.isWritable then writable[variable.name] = variable end
end

local flight = { stateBytes = 8 * #names.variables }
local mayControl

local function writeControl(name, value, variable)
  if not mayControl then fail("controls can be set only in step() or while the script loads") end
  if variable.isSwitch and type(value) == "boolean" then value = value and 1 or 0 end
  written[variable] = finite(value, "controls.", name)
end

local function readControl(name, variable)
  local value = written[variable]
  if value == nil then return values[name] end
  if variable.isSwitch then return value >= 0.5 end
  return value
end

flight.state = strict.view("state", values)
flight.controls = strict.view("controls", writable, writeControl, readControl)
flight.coefficients = strict.view("coefficients", coefficients, function(name, value)
  coefficients[name] = finite(value, "coefficients.", name)
end)

--- Takes the state from a message, and forgets what the last call wrote.
function flight.begin(message, at, controlling)
  unpackState(values, message, at)
  mayControl = controlling
  for variable in next, written do written[variable] = nil end
end

--- The index and value of each control that was written.
function flight.packControls()
  local packed = ""
  for variable, value in next, written do packed = packed .. pack("<Bd", variable.index, value) end
  return packed
end

function flight.unpackCoefficients(message, at)
  unpackCoefficients(coefficients, message, at)
end

function flight.packCoefficients()
  local packed = ""
  for index = 1, #names.coefficients do
    packed = packed .. pack("<d", coefficients[names.coefficients[index].name])
  end
  return packed
end

return flight

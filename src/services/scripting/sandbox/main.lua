-- Builds the script's globals, and answers each call from ../sandbox.ts.
local env = require("base")
local flight = require("flight")
local meter = require("meter")
local screen = require("screen")
local wire = require("wire")
local nextMessage = require("host").message
local load, error, type, byte, sub = env.load, error, type, string.byte, string.sub

env.table, env.state, env.controls, env.screen = require("tables"), flight.state, flight.controls, screen.api
for _, module in ipairs({ "strings", "io", "world" }) do
  for name, value in pairs(require(module)) do env[name] = value end
end

local names = wire.names
local LONGEST_ERROR_BYTES = 2000
local STATE_AT = 2
local ARGUMENT_AT = STATE_AT + flight.stateBytes

local function compile(message)
  local chunk, problem = load(sub(message, ARGUMENT_AT), "=script")
  return chunk or error(problem, 0)
end

local function callback(name)
  local value = env[name]
  if value ~= nil and type(value) ~= "function" then error(name .. " must be a function", 0) end
  return value
end

local function invoke(name, argument)
  local defined = env[name]
  if defined then defined(argument) end
end

local function nothing() return "" end

local calls = {
  check = { run = compile, answer = nothing },
  load = {
    controls = true,
    run = function(message)
      compile(message)()
      wire.ask("loaded", callback("step") ~= nil, callback("draw") ~= nil, callback("aerodynamics") ~= nil)
    end,
    answer = flight.packControls,
  },
  step = { controls = true, run = function() invoke("step", names.stepS) end, answer = flight.packControls },
  aerodynamics = {
    run = function(message)
      flight.unpackCoefficients(message, ARGUMENT_AT)
      invoke("aerodynamics", flight.coefficients)
    end,
    answer = flight.packCoefficients,
  },
  draw = { draws = true, run = function() invoke("draw") end, answer = screen.pack },
}
for index, call in ipairs(names.calls) do
  calls[index - 1] = calls[call.name]
  calls[call.name].limitMs = call.limitMs
end

return function()
  local message = nextMessage()
  local call = calls[byte(message)]
  flight.begin(message, STATE_AT, call.controls)
  screen.begin(call.draws)
  local failure, text = meter.run(call.limitMs, call.run, message)
  if failure then return "\0" .. wire.encode(failure, sub(text, 1, LONGEST_ERROR_BYTES)) end
  return "\1" .. call.answer()
end

-- The basic functions and coroutines, less every way of running outside the time limit.
local errors = require("errors")
local meter = require("meter")
local fail, relocate, check = errors.fail, errors.relocate, meter.check
local collectgarbage, error, load, rawget, setmetatable, type, xpcall =
  collectgarbage, error, load, rawget, setmetatable, type, xpcall
local create, wrap, sub = coroutine.create, coroutine.wrap, string.sub

local env = { _VERSION = _VERSION, coroutine = coroutine, math = math }
env._G = env
for _, name in ipairs({
  "assert", "error", "getmetatable", "ipairs", "next", "pairs", "rawequal", "rawget", "rawlen",
  "rawset", "select", "tostring", "type",
}) do
  env[name] = _G[name]
end
env.tonumber = meter.checked(tonumber)

local function requireFunction(value, caller)
  if type(value) ~= "function" then fail(caller .. " needs a function, got " .. type(value)) end
end

local function unlessLate(ok, ...)
  if not ok then check() end
  return ok, ...
end

local function pcall(job, ...)
  return unlessLate(xpcall(job, relocate, ...))
end
env.pcall = pcall

-- Hooks can be off in a real message handler, so this one runs after the stack has unwound.
local function handle(handler, ok, ...)
  if ok then return true, ... end
  local _, handled = pcall(handler, (...))
  return false, handled
end

function env.xpcall(job, handler, ...)
  requireFunction(handler, "xpcall")
  return handle(handler, pcall(job, ...))
end

local function rethrow(ok, ...)
  if not ok then error((...), 0) end
  return ...
end

-- A coroutine that dies in the hook would close its variables with hooks off; pcall restores them.
local function watched(body)
  requireFunction(body, "a coroutine")
  return function(...)
    meter.watch()
    return rethrow(pcall(body, ...))
  end
end

function coroutine.create(body) return create(watched(body)) end
function coroutine.wrap(body) return wrap(watched(body)) end

function env.setmetatable(value, metatable)
  if type(metatable) == "table" and rawget(metatable, "__gc") ~= nil then
    fail("__gc is not available, since it would run outside the time limit")
  end
  return setmetatable(value, metatable)
end

function env.collectgarbage(option)
  if option ~= "count" then fail('only collectgarbage("count") is available') end
  return collectgarbage("count")
end

-- The compiler runs no hook, so it is fed a little at a time.
local PIECE_BYTES = 512

local function inPieces(chunk)
  local text, at = type(chunk) == "string" and chunk or "", 1
  return function()
    check()
    if at > #text and type(chunk) == "function" then
      text, at = chunk() or "", 1
      if type(text) ~= "string" then fail("reader function must return a string") end
    end
    at = at + PIECE_BYTES
    return sub(text, at - PIECE_BYTES, at - 1)
  end
end

-- Only text loads: a damaged binary chunk can crash the interpreter.
function env.load(chunk, name, _, environment)
  if type(chunk) == "string" then name = name or chunk else requireFunction(chunk, "load") end
  return unlessLate(load(inPieces(chunk), name, "t", environment or env))
end

return env

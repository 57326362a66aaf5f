-- The string and utf8 libraries, with the clock read before each call that can take long.
local fail = require("errors").fail
local meter = require("meter")
local search = require("search")
local check, select, type, tointeger = meter.check, select, type, math.tointeger
local format, rep = string.format, string.rep

local LONGEST_BYTES = 1 << 20
local MOST_FORMATTED = 250

local function copyOf(library, slowNames)
  local copy = {}
  for name, value in pairs(library) do copy[name] = value end
  for _, name in ipairs(slowNames) do copy[name] = meter.checked(library[name]) end
  return copy
end

local strings = copyOf(string, { "byte", "lower", "pack", "packsize", "reverse", "unpack", "upper" })
for name, guarded in pairs(search) do strings[name] = guarded end
strings.dump = nil

function strings.format(...)
  check()
  if select("#", ...) > MOST_FORMATTED then fail("too many values to format") end
  return format(...)
end

local function lengthOf(value) return type(value) == "string" and #value or 1 end

function strings.rep(text, count, separator)
  check()
  local bytes = lengthOf(text) + lengthOf(separator or "")
  if bytes == 0 then return "" end
  if bytes * ((tointeger(count) or 0) - 1.0) >= LONGEST_BYTES then fail("a string holds at most 1 MiB") end
  return rep(text, count, separator)
end

local metatable = getmetatable("")
metatable.__index, metatable.__metatable = strings, false

return { string = strings, utf8 = copyOf(utf8, { "codepoint", "len", "offset" }) }

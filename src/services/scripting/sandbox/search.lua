-- find, match, gmatch and gsub. A search that is quick even in the worst case goes to C; any other
-- gives the same result through pattern.lua.
local fail = require("errors").fail
local check = require("meter").check
local pattern = require("pattern")
local concat = require("tables").concat
local tonumber, type, max, tointeger, unpack = tonumber, type, math.max, math.tointeger, table.unpack
local find, gmatch, gsub, match, sub = string.find, string.gmatch, string.gsub, string.match, string.sub

local QUICK_STEPS = 2e5
local LONGEST_PLAIN_STEPS = 2e8

local search = {}

local programs = setmetatable({}, { __mode = "v" })

local function asText(value)
  return type(value) == "number" and value .. "" or type(value) == "string" and value
end

--- The compiled pattern and the subject, or nothing if C can be left to it or to refuse it.
local function slowSearch(subject, text, number, extraSteps)
  subject, text = asText(subject), asText(text)
  if not (subject and text and tointeger(number or 1)) then return nil end
  local program = programs[text] or pattern.compile(text)
  programs[text] = program
  local loops = program.loops + (program.anchored and 0 or 1)
  local steps = (#subject + 1) ^ loops * 2 ^ program.options * (#text + 1 + (extraSteps or 0))
  if steps > QUICK_STEPS then return program, subject end
end

local function startOf(subject, init)
  init = tointeger(init or 1)
  return max(1, init < 0 and #subject + init + 1 or init)
end

local function allCaptures(program, capture, whole)
  if program.captures == 0 then return whole end
  local values = {}
  for n = 1, program.captures do values[n] = capture(n) end
  return unpack(values)
end

function search.find(subject, text, init, plain)
  check()
  if plain or (type(text) == "string" and not find(text, "[$^*+?.([%%-]")) then
    if #(asText(subject) or "") * (#(asText(text) or "") + 0.0) > LONGEST_PLAIN_STEPS then
      fail("the text to find is too long for a string of this size")
    end
    return find(subject, text, init, true)
  end
  local program, long = slowSearch(subject, text, init)
  if not program then return find(subject, text, init) end
  local nextMatch, capture = pattern.matcher(program, long)
  local start, stop = nextMatch(startOf(long, init))
  if not start then return nil end
  if program.captures == 0 then return start, stop - 1 end
  return start, stop - 1, allCaptures(program, capture)
end

function search.match(subject, text, init)
  local program, long = slowSearch(subject, text, init)
  if not program then return match(subject, text, init) end
  local nextMatch, capture = pattern.matcher(program, long)
  local start, stop = nextMatch(startOf(long, init))
  if not start then return nil end
  return allCaptures(program, capture, sub(long, start, stop - 1))
end

--- Successive matches. As in Lua 5.4, none ends where the one before it ended.
local function matches(program, subject, from)
  local nextMatch, capture = pattern.matcher(program, subject)
  local lastStop
  return function()
    local start, stop = nextMatch(from)
    if start and stop == lastStop then start, stop = nextMatch(start + 1) end
    if start then from, lastStop = stop, stop end
    return start, stop
  end, capture
end

function search.gmatch(subject, text, init)
  -- Here a leading ^ is an ordinary character.
  if type(text) == "string" and sub(text, 1, 1) == "^" then text = "%" .. text end
  local program, long = slowSearch(subject, text, init)
  if not program then return gmatch(subject, text, init) end
  local nextMatch, capture = matches(program, long, startOf(long, init))
  return function()
    local start, stop = nextMatch()
    if start then return allCaptures(program, capture, sub(long, start, stop - 1)) end
  end
end

local function expand(template, whole, ...)
  local captures = { [0] = whole, ... }
  return (gsub(template, "%%(.?)", function(code)
    if code == "%" then return code end
    if not find(code, "%d") then fail("invalid use of '%' in replacement string") end
    return captures[tonumber(code)] or fail("invalid capture index %" .. code .. " in replacement string")
  end))
end

local function replacement(with, whole, ...)
  if asText(with) then return expand(with, whole, ...) end
  local value
  if type(with) == "table" then value = with[(...)] else value = with(...) end
  return asText(value or whole) or fail("invalid replacement value (a " .. type(value) .. ")")
end

function search.gsub(subject, text, with, most)
  local program, long = slowSearch(subject, text, most, #(asText(with) or ""))
  local usable = asText(with) or type(with) == "table" or type(with) == "function"
  if not (program and usable) then return gsub(subject, text, with, most) end
  local nextMatch, capture = matches(program, long, 1)
  local parts, copied, count = {}, 1, 0
  most = tointeger(most or #long + 1)
  while count < most and not (program.anchored and count > 0) do
    local start, stop = nextMatch()
    if not start then break end
    local whole = sub(long, start, stop - 1)
    parts[#parts + 1] = sub(long, copied, start - 1)
    parts[#parts + 1] = replacement(with, whole, allCaptures(program, capture, whole))
    copied, count = stop, count + 1
  end
  return concat(parts) .. sub(long, copied), count
end

return search

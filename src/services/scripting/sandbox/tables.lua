-- The table library. No hook runs inside a C function, so long jobs are done here in Lua.
local fail = require("errors").fail
local check = require("meter").check
local getmetatable, select, type, tointeger = getmetatable, select, type, math.tointeger
local concat, insert, move, remove, sort =
  table.concat, table.insert, table.move, table.remove, table.sort

local SHORT = 256

local tables = { pack = table.pack, unpack = require("meter").checked(table.unpack) }

-- An argument of the wrong type counts as quick, so that the C function words the error.
local function isLong(first, last)
  first, last = tointeger(first), tointeger(last)
  return first and last and last + 0.0 - first >= SHORT
end

local function isLongList(list)
  return type(list) == "table" and (getmetatable(list) ~= nil or #list > SHORT)
end

function tables.move(from, first, last, to, into)
  if not (isLong(first, last) and tointeger(to)) then return move(from, first, last, to, into) end
  first, last, to, into = tointeger(first), tointeger(last), tointeger(to), into or from
  if to > first then
    for index = last, first, -1 do into[to + index - first] = from[index] end
  else
    for index = first, last do into[to + index - first] = from[index] end
  end
  return into
end

local function positionIn(position, length, caller)
  position = tointeger(position)
  if position and position >= 1 and position <= length + 1 then return position end
  fail("bad argument #2 to '" .. caller .. "' (position out of bounds)")
end

function tables.insert(list, ...)
  if select("#", ...) ~= 2 or not isLongList(list) then return insert(list, ...) end
  local length, position, value = #list, ...
  position = positionIn(position, length, "insert")
  tables.move(list, position, length, position + 1)
  list[position] = value
end

function tables.remove(list, position)
  if position == nil or not isLongList(list) then return remove(list, position) end
  local length = #list
  if position ~= length then position = positionIn(position, length, "remove") end
  local removed = list[position]
  tables.move(list, position + 1, length, position)
  list[position > length and position or length] = nil
  return removed
end

function tables.concat(list, separator, first, last)
  check()
  first, last = first or 1, last or type(list) == "table" and #list or nil
  if not isLong(first, last) then return concat(list, separator, first, last) end
  local runs = {}
  last = tointeger(last)
  for start = tointeger(first), last, SHORT do
    check()
    local stop = isLong(start, last) and start + SHORT - 1 or last
    runs[#runs + 1] = concat(list, separator, start, stop)
  end
  return concat(runs, separator)
end

local function ascending(a, b) return a < b end

function tables.sort(list, before)
  if type(before) ~= "function" then return sort(list, before == nil and ascending or before) end
  return sort(list, function(a, b) return before(a, b) end)
end

return tables

-- Lua's pattern matching, with the backtracking done in Lua, where the time limit can stop it.
-- The C matcher still tests each single item, which takes linear time.
local fail = require("errors").fail
local meter = require("meter")
local tonumber, max = tonumber, math.max
local find, sub = string.find, string.sub

local pattern = {}

local checkedFind = meter.checked(find)
local QUICK_SCAN, LONGEST_SCAN = 1e5, 2e7
local POSITION = -1

local function setEnd(text, at)
  at = at + (sub(text, at + 1, at + 1) == "^" and 2 or 1)
  repeat
    at = at + (sub(text, at, at) == "%" and 2 or 1)
  until at > #text or sub(text, at, at) == "]"
  return at
end

--- The item at `at` that is not a capture, and the position after it.
local function readTest(text, at)
  local first, pair = sub(text, at, at), sub(text, at, at + 1)
  if pair == "%b" then return { test = "^" .. sub(text, at, at + 3), loops = true }, at + 4 end
  if pair == "%f" then
    local last = setEnd(text, at + 2)
    return { test = "^" .. sub(text, at, last) }, last + 1
  end
  if find(pair, "^%%%d") then return { repeats = tonumber(sub(pair, 2)), loops = true }, at + 2 end
  if first == "$" and at == #text then return { test = "^$" }, at + 1 end
  local last = first == "[" and setEnd(text, at) or first == "%" and at + 1 or at
  local class = first == "$" and "%$" or sub(text, at, last)
  local item, times = { test = "^" .. class, class = class }, sub(text, last + 1, last + 1)
  if not find(times, "[*+?-]") then return item, last + 1 end
  item.loops, item.lazy, item.least = times ~= "?", times == "-", times == "+" and 1 or 0
  if not item.lazy then item.run = item.test .. (times == "?" and "?" or "*") end
  return item, last + 2
end

--- The items of a pattern, and what bounds its cost: how many of them loop or are optional.
function pattern.compile(text)
  local program = { anchored = sub(text, 1, 1) == "^", loops = 0, options = 0, widest = 1, captures = 0 }
  local at, open, closed = program.anchored and 2 or 1, {}, {}
  while at <= #text do
    local item
    if sub(text, at, at) == "(" then
      program.captures = program.captures + 1
      item = { opens = program.captures, empty = sub(text, at + 1, at + 1) == ")" }
      if item.empty then closed[item.opens] = true else open[#open + 1] = item.opens end
      at = at + (item.empty and 2 or 1)
    elseif sub(text, at, at) == ")" then
      item, at = { closes = open[#open] }, at + 1
      if item.closes then closed[item.closes] = true else program.fault = "invalid pattern capture" end
      open[#open] = nil
    else
      item, at = readTest(text, at)
      if item.repeats and not closed[item.repeats] then program.fault = "invalid capture index" end
      if item.loops then
        program.loops = program.loops + 1
      elseif item.run then
        program.options = program.options + 1
      end
      program.widest = max(program.widest, #(item.test or ""))
    end
    program[#program + 1] = item
  end
  if #open > 0 then program.fault = "unfinished capture" end
  return program
end

--- Returns two functions. `search(from)` gives the start of the next match and the position after
--- it; `capture(n)` then gives its nth capture.
function pattern.matcher(program, subject)
  if program.fault then fail(program.fault) end
  local scan = #subject * program.widest
  if scan > LONGEST_SCAN then fail("the pattern is too long for a string of this size") end
  local find = scan > QUICK_SCAN and checkedFind or find
  local starts, stops = {}, {}

  local function capture(n)
    return stops[n] == POSITION and starts[n] or sub(subject, starts[n], stops[n])
  end

  local function matchFrom(index, at)
    local item = program[index]
    if not item then return at end
    if item.run then
      local _, last = find(subject, item.run, at)
      for after = last + 1, at + item.least, -1 do
        local stop = matchFrom(index + 1, after)
        if stop then return stop end
      end
      return nil
    elseif item.lazy then
      for after = at, #subject + 1 do
        local stop = matchFrom(index + 1, after)
        if stop or not find(subject, item.test, after) then return stop end
      end
    elseif item.test then
      local _, last = find(subject, item.test, at)
      return last and matchFrom(index + 1, last + 1)
    elseif item.repeats then
      local text = capture(item.repeats)
      if stops[item.repeats] == POSITION or sub(subject, at, at + #text - 1) ~= text then return nil end
      at = at + #text
    elseif item.opens then
      starts[item.opens], stops[item.opens] = at, item.empty and POSITION
    else
      stops[item.closes] = at - 1
    end
    return matchFrom(index + 1, at)
  end

  -- Where the first character must be of one class, C finds the next candidate.
  local lead = program[1] and program[1].opens and program[2] or program[1]
  local leadClass = not program.anchored and lead and lead.least ~= 0 and lead.class
  if leadClass == "^" then leadClass = "%^" end

  local function search(from)
    while from <= #subject + 1 do
      if leadClass then from = find(subject, leadClass, from) end
      if not from then return nil end
      local stop = matchFrom(1, from)
      if stop then return from, stop end
      if program.anchored then return nil end
      from = from + 1
    end
  end

  return search, capture
end

return pattern

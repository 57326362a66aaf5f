-- What draw() puts over the view. It crosses once a frame, packed for ../overlay.ts.
local fail = require("errors").fail
local strict = require("strict")
local finite, tostring, pack, sub, concat = strict.finite, tostring, string.pack, string.sub, table.concat

local MOST_SHAPES = 64
local LONGEST_TEXT_BYTES = 200

local colours = require("wire").names.colours
local colourIndex = {}
for index, colour in ipairs(colours) do colourIndex[colour] = index - 1 end
local KIND_INDEX = { text = 0, line = 1, gauge = 2 }

local shapes -- present only inside draw()

local function add(kind, colour, x, y, text, a, b, c)
  if not shapes then fail("screen." .. kind .. " works only in draw()") end
  if #shapes == MOST_SHAPES then fail("draw() can show at most " .. MOST_SHAPES .. " things") end
  colour = colourIndex[colour or colours[1]] or fail("the colour must be one of " .. concat(colours, ", "))
  x, y = finite(x, kind, "'s x"), finite(y, kind, "'s y")
  shapes[#shapes + 1] = pack("<BBddddds1", KIND_INDEX[kind], colour, x, y, a or 0, b or 0, c or 0, text)
end

local function short(text)
  if text == nil then fail("the text is nil") end
  return sub(tostring(text), 1, LONGEST_TEXT_BYTES)
end

local api = {}

function api.text(x, y, text, colour)
  add("text", colour, x, y, short(text))
end

function api.line(x, y, toX, toY, colour)
  add("line", colour, x, y, "", finite(toX, "line", "'s toX"), finite(toY, "line", "'s toY"))
end

function api.gauge(x, y, label, value, min, max, colour)
  value, min, max = finite(value, "gauge", "'s value"), finite(min, "gauge", "'s min"), finite(max, "gauge", "'s max")
  if min >= max then fail("gauge's max must be above its min") end
  add("gauge", colour, x, y, short(label), value, min, max)
end

local screen = { api = strict.view("screen", api) }

function screen.begin(drawing) shapes = drawing and {} or nil end
function screen.pack() return concat(shapes) end

return screen

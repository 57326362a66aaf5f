-- print and the io library. The app keeps the files; a handle here is a name and a position.
local errors = require("errors")
local ask = require("wire").ask
local concat = require("tables").concat
local fail = errors.fail
local select, setmetatable, tonumber, tostring, type = select, setmetatable, tonumber, tostring, type
local match, sub, unpack, tointeger = string.match, string.sub, table.unpack, math.tointeger

local LONGEST_NUMERAL = 200
local LONGEST_OUTPUT_BYTES = 8000

local function show(text)
  ask("print", #text > LONGEST_OUTPUT_BYTES and sub(text, 1, LONGEST_OUTPUT_BYTES) .. "\n" or text)
end

local function print(...)
  local words = { ... }
  for index = 1, select("#", ...) do words[index] = tostring(words[index]) end
  show(concat(words, "\t") .. "\n")
end

local function joined(...)
  local parts = { ... }
  for index = 1, select("#", ...) do
    local kind = type(parts[index])
    if kind ~= "string" and kind ~= "number" then
      fail("bad argument #" .. index .. " to 'write' (string expected, got " .. kind .. ")")
    end
  end
  return concat(parts)
end

local File = {}
local handles = setmetatable({}, { __mode = "k" })

local function opened(file)
  local handle = handles[file] or fail("file expected: call its methods with ':'")
  return handle.closed and fail("attempt to use a closed file") or handle
end

local function readBytes(handle, count)
  local bytes = ask("readFile", handle.name, handle.at, count)
  if bytes then handle.at = handle.at + #bytes end
  return bytes
end

local function readNumber(handle)
  local ahead = ask("readFile", handle.name, handle.at, LONGEST_NUMERAL) or ""
  local space, sign, at = match(ahead, "^(%s*)([+-]?)()")
  local hexadecimal = match(ahead, "^0[xX]%x*%.?%x*", at)
  local digits = hexadecimal or match(ahead, "^%d*%.?%d*", at)
  local exponent = #digits > 0 and match(ahead, hexadecimal and "^[pP][+-]?%d*" or "^[eE][+-]?%d*", at + #digits)
  local numeral = sign .. digits .. (exponent or "")
  handle.at = handle.at + #space + #numeral
  return tonumber(numeral)
end

local function readOne(handle, format)
  if tointeger(format) then return readBytes(handle, tointeger(format)) end
  local kind = type(format) == "string" and match(format, "^%*?([alLn])")
  if not kind then fail("bad argument to 'read' (invalid format)") end
  if kind == "n" then return readNumber(handle) end
  if kind == "a" then return readBytes(handle, 1 / 0) or "" end
  local line = readBytes(handle)
  return kind == "l" and line and sub(line, -1) == "\n" and sub(line, 1, -2) or line
end

function File:read(...)
  local handle, values = opened(self), { ... }
  if not handle.reads then return nil, "the file is not open for reading" end
  if #values == 0 then return readOne(handle, "l") end
  for index = 1, #values do
    values[index] = readOne(handle, values[index])
    if values[index] == nil then return unpack(values, 1, index) end
  end
  return unpack(values)
end

function File:lines(...)
  local formats = { ... }
  if not opened(self).reads then fail("the file is not open for reading") end
  return function() return File.read(self, unpack(formats)) end
end

function File:write(...)
  local handle = opened(self)
  if not handle.writes then return nil, "the file is not open for writing" end
  local after, problem = ask("writeFile", handle.name, not handle.appends and handle.at or nil, joined(...))
  if not after then return nil, problem end
  handle.at = after
  return self
end

function File:seek(whence, offset)
  local handle = opened(self)
  local from = ({ set = 0, cur = handle.at, ["end"] = ask("fileSize", handle.name) })[whence or "cur"]
  offset = tointeger(offset or 0)
  if not (from and offset) then fail("bad argument to 'seek'") end
  if from + offset < 0 then return nil, "Invalid argument" end
  handle.at = from + offset
  return handle.at
end

function File:close()
  opened(self).closed = true
  return true
end

-- Every write has already reached the app, which saves it within a moment.
function File:flush() return opened(self) and self end
File.setvbuf = File.flush

local metatable = {
  __index = File,
  __name = "file",
  __metatable = false,
  __close = function(file) handles[file].closed = true end,
}

local io = {}

function io.open(path, mode)
  if type(path) ~= "string" then fail("bad argument #1 to 'open' (string expected, got " .. type(path) .. ")") end
  local kind, plus = match(mode or "r", "^([rwa])(%+?)b?$")
  if not kind then fail("bad argument #2 to 'open' (invalid mode)") end
  local reads, writes = kind == "r" or plus == "+", kind ~= "r" or plus == "+"
  local name, problem = ask("openFile", path, kind, writes, errors.where())
  if not name then return nil, problem end
  local file = setmetatable({}, metatable)
  handles[file] = { name = name, at = 0, reads = reads, writes = writes, appends = kind == "a" }
  return file
end

function io.lines(path, ...)
  local file, problem = io.open(path)
  return File.lines(file or fail(problem), ...), nil, nil, file
end

function io.type(file)
  local handle = handles[file]
  return handle and (handle.closed and "closed file" or "file")
end

function io.write(...)
  show(joined(...))
end

return { io = io, print = print }

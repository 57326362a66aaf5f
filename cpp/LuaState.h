#pragma once

#include <cstddef>
#include <functional>
#include <optional>
#include <span>
#include <string>

struct lua_State;

namespace flightsim {

/** One interpreter with a capped heap: the phone's twin of src/services/scripting/wasmHost.ts. */
class LuaState {
 public:
  /** Where messages are exchanged during one call. */
  struct Channel {
    std::span<char> mailbox;
    /** Answers the request in the mailbox, and returns the answer's length. It must not throw. */
    std::function<std::optional<size_t>()> serve;
  };

  /** These two throw std::runtime_error with Lua's message. */
  void open(const std::string &prelude, const Channel &channel);
  size_t call(size_t length, const Channel &channel);

  LuaState() = default;
  LuaState(const LuaState &) = delete;
  LuaState &operator=(const LuaState &) = delete;
  ~LuaState();

 private:
  static LuaState &of(lua_State *lua);
  static void *allocate(void *self, void *block, size_t oldSize, size_t size);
  static int clockMs(lua_State *lua);
  static int message(lua_State *lua);
  static int ask(lua_State *lua);

  void check(int status);
  size_t takeString(lua_State *lua);

  lua_State *lua_ = nullptr;
  const Channel *channel_ = nullptr;
  size_t messageLength_ = 0;
  size_t usedBytes_ = 0;
  int refusals_ = 0;
};

} // namespace flightsim

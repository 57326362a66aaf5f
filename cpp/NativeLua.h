#pragma once

#include <ReactCommon/TurboModule.h>

#include <memory>
#include <string_view>
#include <unordered_map>

#include "LuaState.h"

namespace facebook::react {

/** The module that src/services/platform/NativeLua.ts describes. */
class NativeLua : public TurboModule {
 public:
  static constexpr std::string_view kModuleName = "NativeLua";

  explicit NativeLua(std::shared_ptr<CallInvoker> jsInvoker);

 private:
  using Method = jsi::Value (NativeLua::*)(jsi::Runtime &, const jsi::Value *);

  template <Method method, size_t arity>
  void expose(const char *name);

  jsi::Value open(jsi::Runtime &runtime, const jsi::Value *args);
  jsi::Value call(jsi::Runtime &runtime, const jsi::Value *args);
  jsi::Value close(jsi::Runtime &runtime, const jsi::Value *args);

  std::unordered_map<int, std::unique_ptr<flightsim::LuaState>> states_;
  int lastId_ = 0;
};

} // namespace facebook::react

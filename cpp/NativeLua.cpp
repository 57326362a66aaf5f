#include "NativeLua.h"

namespace facebook::react {
namespace {

using flightsim::LuaState;

// The channel borrows both values for one call. The module keeps no JavaScript object, since it can
// outlive the runtime.
LuaState::Channel channelOf(jsi::Runtime &runtime, const jsi::Value &mailbox, const jsi::Value &serve) {
  const auto object = mailbox.asObject(runtime);
  if (!object.isArrayBuffer(runtime)) throw jsi::JSError(runtime, "The mailbox must be an ArrayBuffer.");
  auto buffer = object.getArrayBuffer(runtime);
  return {
      {reinterpret_cast<char *>(buffer.data(runtime)), buffer.size(runtime)},
      [&runtime, &serve]() -> std::optional<size_t> {
        try {
          return static_cast<size_t>(serve.asObject(runtime).asFunction(runtime).call(runtime).asNumber());
        } catch (const std::exception &) {
          return std::nullopt;
        }
      },
  };
}

} // namespace

template <NativeLua::Method method, size_t arity>
void NativeLua::expose(const char *name) {
  methodMap_[name] = {
      arity, [](jsi::Runtime &runtime, TurboModule &self, const jsi::Value *args, size_t count) {
        if (count != arity) throw jsi::JSError(runtime, "Wrong number of arguments.");
        try {
          return (static_cast<NativeLua &>(self).*method)(runtime, args);
        } catch (const std::runtime_error &error) {
          throw jsi::JSError(runtime, error.what());
        }
      }};
}

NativeLua::NativeLua(std::shared_ptr<CallInvoker> jsInvoker)
    : TurboModule(std::string(kModuleName), std::move(jsInvoker)) {
  expose<&NativeLua::open, 3>("open");
  expose<&NativeLua::call, 4>("call");
  expose<&NativeLua::close, 1>("close");
}

jsi::Value NativeLua::open(jsi::Runtime &runtime, const jsi::Value *args) {
  auto state = std::make_unique<LuaState>();
  state->open(args[0].asString(runtime).utf8(runtime), channelOf(runtime, args[1], args[2]));
  states_[++lastId_] = std::move(state);
  return lastId_;
}

jsi::Value NativeLua::call(jsi::Runtime &runtime, const jsi::Value *args) {
  const auto found = states_.find(static_cast<int>(args[0].asNumber()));
  if (found == states_.end()) throw jsi::JSError(runtime, "The interpreter is closed.");
  const auto length = static_cast<size_t>(args[1].asNumber());
  return static_cast<double>(found->second->call(length, channelOf(runtime, args[2], args[3])));
}

jsi::Value NativeLua::close(jsi::Runtime &, const jsi::Value *args) {
  states_.erase(static_cast<int>(args[0].asNumber()));
  return jsi::Value::undefined();
}

} // namespace facebook::react

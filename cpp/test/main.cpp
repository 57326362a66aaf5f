// Runs a JavaScript bundle on JavaScriptCore, with the phone's module as the global NativeLua.
#include <ctime>
#include <fstream>
#include <iostream>
#include <sstream>

#include "../NativeLua.h"
#include "JSCRuntime.h"

using namespace facebook;

int main(int, char **argv) {
  const auto runtime = jsc::makeJSCRuntime();
  const auto define = [&](const char *name, jsi::HostFunctionType body) {
    const auto id = jsi::PropNameID::forAscii(*runtime, name);
    runtime->global().setProperty(*runtime, id, jsi::Function::createFromHostFunction(*runtime, id, 0, body));
  };
  define("print", [](jsi::Runtime &runtime, const jsi::Value &, const jsi::Value *args, size_t) {
    std::cout << args[0].toString(runtime).utf8(runtime) << std::endl;
    return jsi::Value::undefined();
  });
  define("cpuMs", [](jsi::Runtime &, const jsi::Value &, const jsi::Value *, size_t) {
    return jsi::Value(1e3 * std::clock() / CLOCKS_PER_SEC);
  });
  const auto module = std::make_shared<react::NativeLua>(nullptr);
  runtime->global().setProperty(*runtime, "NativeLua", jsi::Object::createFromHostObject(*runtime, module));

  std::ostringstream source;
  source << std::ifstream(argv[1]).rdbuf();
  try {
    runtime->evaluateJavaScript(std::make_shared<jsi::StringBuffer>(source.str()), argv[1]);
  } catch (const jsi::JSError &error) {
    std::cerr << error.what() << std::endl;
    return 1;
  }
}

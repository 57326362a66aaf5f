#pragma once

// React Native's headers name this type. Nothing that the module uses needs the real one.
namespace folly {
struct dynamic {};
} // namespace folly

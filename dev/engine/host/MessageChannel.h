#pragma once

#include <mutex>
#include <optional>
#include <string>
#include <string_view>

#include "common/Value.h"

namespace baretake {

struct Message {
  Value header;
  std::string payload;
};

// Messages on stdin and stdout. dev/host/messageFraming.ts documents the encoding.
class MessageChannel {
 public:
  // Blocks until a message arrives. Returns nullopt once the parent has closed stdin.
  static std::optional<Message> readMessage();

  // Safe to call from any thread.
  void sendMessage(const Value::Object& header, std::string_view payload = {});

 private:
  std::mutex outputMutex_;
};

}  // namespace baretake

#pragma once

#include <condition_variable>
#include <map>
#include <memory>
#include <mutex>
#include <optional>
#include <string>

#include "MessageChannel.h"
#include "capture/InputBackend.h"

namespace baretake {

// Forwards the core's calls to the parent process, and the parent's buffers and reports to sinks.
class RemoteInputBackend : public InputBackend {
 public:
  explicit RemoteInputBackend(MessageChannel& channel) : channel_(channel) {}

  std::unique_ptr<InputStream> openStream(const InputRequest& request,
                                          std::shared_ptr<InputSink> sink) override;
  bool isPortConnected(const std::string& portId) override;

  void handleBackendReply(const Value& result);

  // A message for a closed stream is discarded.
  void handleSinkCall(const Message& message);

 private:
  class Stream;

  // Blocks until the parent replies. The core's single control thread makes one call at a time.
  Value callParent(const Value::Object& header);

  MessageChannel& channel_;

  std::mutex replyMutex_;
  std::condition_variable replyArrived_;
  std::optional<Value> reply_;

  std::mutex sinksMutex_;
  std::map<int, std::shared_ptr<InputSink>> sinks_;
  int nextSinkId_ = 1;
};

}  // namespace baretake

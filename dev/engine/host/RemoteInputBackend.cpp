#include "RemoteInputBackend.h"

#include <utility>

#include "SinkCalls.h"
#include "common/EngineError.h"

namespace baretake {

class RemoteInputBackend::Stream : public InputStream {
 public:
  Stream(RemoteInputBackend& backend, std::shared_ptr<InputSink> sink)
      : backend_(backend), sinkId_(backend.nextSinkId_++) {
    const std::lock_guard lock(backend_.sinksMutex_);
    backend_.sinks_[sinkId_] = std::move(sink);
  }

  ~Stream() override {
    backend_.channel_.sendMessage({{"type", "closeStream"}, {"sinkId", sinkId_}});
    const std::lock_guard lock(backend_.sinksMutex_);
    backend_.sinks_.erase(sinkId_);
  }

  void setTakeActive(bool isActive) override {
    backend_.channel_.sendMessage(
        {{"type", "setTakeActive"}, {"sinkId", sinkId_}, {"isActive", isActive}});
  }

  [[nodiscard]] int getSinkId() const { return sinkId_; }

 private:
  RemoteInputBackend& backend_;
  int sinkId_;
};

std::unique_ptr<InputStream> RemoteInputBackend::openStream(const InputRequest& request,
                                                            std::shared_ptr<InputSink> sink) {
  auto stream = std::make_unique<Stream>(*this, std::move(sink));
  const Value::Object requestValue{{"portId", request.portId},
                                   {"sampleRateHz", request.sampleRateHz},
                                   {"channels", request.channels},
                                   {"unprocessed", request.unprocessed}};
  const Value error = callParent(
      {{"type", "openStream"}, {"sinkId", stream->getSinkId()}, {"request", requestValue}});
  if (error.isNull()) return stream;
  const bool isDenied = error["isDenied"].asBoolean();
  throw EngineError(isDenied ? ErrorCode::denied : ErrorCode::inputUnavailable,
                    error["message"].asString());
}

bool RemoteInputBackend::isPortConnected(const std::string& portId) {
  return callParent({{"type", "isPortConnected"}, {"portId", portId}}).asBoolean();
}

void RemoteInputBackend::handleBackendReply(const Value& result) {
  const std::lock_guard lock(replyMutex_);
  reply_ = result;
  replyArrived_.notify_one();
}

void RemoteInputBackend::handleSinkCall(const Message& message) {
  // Held during the call, so that a sink receives nothing after its stream is destroyed.
  const std::lock_guard lock(sinksMutex_);
  const auto entry = sinks_.find(message.header["sinkId"].asInt());
  if (entry != sinks_.end()) applySinkCall(*entry->second, message);
}

Value RemoteInputBackend::callParent(const Value::Object& header) {
  channel_.sendMessage(header);
  std::unique_lock lock(replyMutex_);
  replyArrived_.wait(lock, [this] { return reply_.has_value(); });
  return std::exchange(reply_, std::nullopt).value_or(Value());
}

}  // namespace baretake

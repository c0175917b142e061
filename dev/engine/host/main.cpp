// engine-host: the shipped Engine, driven over stdin and stdout by dev/host/EngineHost.ts.
#include <cstdlib>
#include <exception>
#include <iostream>
#include <memory>
#include <stdexcept>
#include <thread>
#include <utility>

#include "FaultInjectingStorage.h"
#include "MessageChannel.h"
#include "PlaybackDecoder.h"
#include "RemoteInputBackend.h"
#include "aac/FfmpegAacCodec.h"
#include "api/Engine.h"

namespace baretake {
namespace {

StorageFaults parseStorageFaults(const Value& header) {
  StorageFaults faults;
  if (!header["freeBytes"].isNull()) faults.freeBytes = header["freeBytes"].asInt64();
  faults.isFull = header["isFull"].asBoolean();
  faults.isFailing = header["isFailing"].asBoolean();
  faults.isStalled = header["isStalled"].asBoolean();
  return faults;
}

class EngineHost {
 public:
  EngineHost() { engine_.setEventListener(eventListener_); }

  void handleMessage(const Message& message) {
    const Value& header = message.header;
    const std::string& type = header["type"].asString();
    if (type == "sinkCall") {
      backend_->handleSinkCall(message);
    } else if (type == "backendReply") {
      backend_->handleBackendReply(header["result"]);
    } else if (type == "executeCommand") {
      executeCommand(header);
    } else if (type == "setStorageFaults") {
      storage_->setFaults(parseStorageFaults(header));
    } else if (type == "getSyncedSize") {
      const uint64_t size = storage_->getSyncedSize(header["path"].asString());
      sendReply(header["requestId"].asInt(), std::to_string(size));
    } else if (type == "decoderCall") {
      enqueueDecoderCall(header);
    } else if (type == "flushMessages") {
      sendReply(header["requestId"].asInt(), {});
    } else {
      throw std::runtime_error("unknown message type \"" + type + "\"");
    }
  }

 private:
  void sendReply(int requestId, std::string_view payload) {
    channel_.sendMessage({{"type", "reply"}, {"requestId", requestId}}, payload);
  }

  void executeCommand(const Value& header) {
    const int requestId = header["requestId"].asInt();
    engine_.executeCommand(
        header["command"].asString(), header["parameters"],
        [this, requestId](const std::string& json) { sendReply(requestId, json); });
  }

  // Runs in order, off the thread that delivers buffers.
  void enqueueDecoderCall(const Value& header) {
    decoderThread_ = std::thread([this, header, previous = std::move(decoderThread_)]() mutable {
      if (previous.joinable()) previous.join();
      const int requestId = header["requestId"].asInt();
      try {
        sendReply(requestId, decoder_.executeRequest(header));
      } catch (const std::exception& error) {
        channel_.sendMessage({{"type", "decodeFailed"}, {"requestId", requestId}}, error.what());
      }
    });
  }

  MessageChannel channel_;
  std::shared_ptr<RemoteInputBackend> backend_ = std::make_shared<RemoteInputBackend>(channel_);
  std::shared_ptr<AacCodec> aacCodec_ = std::make_shared<FfmpegAacCodec>();
  std::shared_ptr<FaultInjectingStorage> storage_ = std::make_shared<FaultInjectingStorage>();
  std::shared_ptr<JsonListener> eventListener_ = std::make_shared<JsonListener>(
      [this](const std::string& json) { channel_.sendMessage({{"type", "event"}}, json); });
  Engine engine_{{.inputBackend = backend_, .aacCodec = aacCodec_, .storage = storage_}};
  PlaybackDecoder decoder_{AudioFiles(storage_, aacCodec_)};
  std::thread decoderThread_;
};

}  // namespace
}  // namespace baretake

// Exits without destructors, as a killed app does: an engine thread may be blocked on the parent.
int main() {
  baretake::EngineHost host;
  try {
    while (const auto message = baretake::MessageChannel::readMessage()) {
      host.handleMessage(*message);
    }
  } catch (const std::exception& error) {
    std::cerr << "engine-host: " << error.what() << '\n';
    std::_Exit(EXIT_FAILURE);
  }
  std::_Exit(EXIT_SUCCESS);
}

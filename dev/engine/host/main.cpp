// engine-host: the shipped Engine, driven over stdin and stdout by dev/host/EngineHost.ts.
#include <cstdlib>
#include <exception>
#include <iostream>
#include <memory>
#include <stdexcept>
#include <thread>
#include <vector>

#include "FaultInjectingStorage.h"
#include "MessageChannel.h"
#include "RemoteInputBackend.h"
#include "aac/FfmpegAacCodec.h"
#include "api/Engine.h"
#include "formats/AudioFiles.h"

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
    } else if (type == "decodeFrames") {
      // Off this thread, which must keep delivering buffers.
      std::thread([this, header] { decodeFrames(header); }).detach();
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

  void decodeFrames(const Value& header) {
    const int requestId = header["requestId"].asInt();
    try {
      const auto reader = AudioFiles(storage_, aacCodec_).openReader(header["path"].asString());
      const size_t channels = reader->getInfo().format.channels;
      std::vector<float> samples(header["frameCount"].asInt() * channels);
      reader->seekToFrame(header["fromFrame"].asInt64());
      const size_t byteCount = reader->readFrames(samples) * channels * sizeof(float);
      sendReply(requestId, {reinterpret_cast<const char*>(samples.data()), byteCount});
    } catch (const std::exception& error) {
      channel_.sendMessage({{"type", "decodeFailed"}, {"requestId", requestId}}, error.what());
    }
  }

  MessageChannel channel_;
  std::shared_ptr<RemoteInputBackend> backend_ = std::make_shared<RemoteInputBackend>(channel_);
  std::shared_ptr<AacCodec> aacCodec_ = std::make_shared<FfmpegAacCodec>();
  std::shared_ptr<FaultInjectingStorage> storage_ = std::make_shared<FaultInjectingStorage>();
  std::shared_ptr<JsonListener> eventListener_ =
      std::make_shared<JsonListener>([this](const std::string& json) {
        channel_.sendMessage({{"type", "event"}}, json);
      });
  Engine engine_{{.inputBackend = backend_, .aacCodec = aacCodec_, .storage = storage_}};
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

#include "SinkCalls.h"

#include <cstring>
#include <stdexcept>
#include <vector>

namespace baretake {
namespace {

std::optional<std::string> parseOptionalString(const Value& value) {
  return value.isNull() ? std::nullopt : std::optional(value.asString());
}

std::optional<int> parseOptionalInt(const Value& value) {
  return value.isNull() ? std::nullopt : std::optional(value.asInt());
}

std::optional<bool> parseOptionalBoolean(const Value& value) {
  return value.isNull() ? std::nullopt : std::optional(value.asBoolean());
}

InputRoute parseRoute(const Value& route) {
  return {
      .portId = route["portId"].asString(),
      .portKind = route["portKind"].asString(),
      .portName = route["portName"].asString(),
      .portPosition = parseOptionalString(route["portPosition"]),
      .sampleRateHz = route["sampleRateHz"].asInt(),
      .channels = route["channels"].asInt(),
      .hardwareSampleRateHz = parseOptionalInt(route["hardwareSampleRateHz"]),
      .hardwareChannels = parseOptionalInt(route["hardwareChannels"]),
      .systemMode = parseOptionalString(route["systemMode"]),
      .supportsUnprocessed = parseOptionalBoolean(route["supportsUnprocessed"]),
      .polarPattern = parseOptionalString(route["polarPattern"]),
      .gainControl = parseOptionalBoolean(route["gainControl"]),
      .noiseSuppression = parseOptionalBoolean(route["noiseSuppression"]),
      .echoCancellation = parseOptionalBoolean(route["echoCancellation"]),
      .otherEffects = parseOptionalBoolean(route["otherEffects"]),
  };
}

InterruptionReason parseInterruptionReason(const std::string& reason) {
  if (reason == "call") return InterruptionReason::call;
  if (reason == "alarm") return InterruptionReason::alarm;
  if (reason == "silenced") return InterruptionReason::silenced;
  if (reason == "system") return InterruptionReason::system;
  throw std::runtime_error("unknown interruption reason \"" + reason + "\"");
}

std::vector<float> copySamples(const std::string& payload) {
  std::vector<float> samples(payload.size() / sizeof(float));
  if (!samples.empty()) std::memcpy(samples.data(), payload.data(), samples.size() * sizeof(float));
  return samples;
}

void pushBuffer(InputSink& sink, const Message& message) {
  const std::vector<float> samples = copySamples(message.payload);
  const int channels = message.header["channels"].asInt();
  const int sampleRateHz = message.header["sampleRateHz"].asInt();
  if (channels < 1) throw std::runtime_error("channels must be positive");
  const size_t frameCount = samples.size() / channels;

  if (!message.header["isPlanar"].asBoolean()) {
    sink.pushInterleaved(samples.data(), frameCount, channels, sampleRateHz);
    return;
  }
  std::vector<const float*> planes(channels);
  for (size_t channel = 0; channel < planes.size(); ++channel) {
    planes[channel] = samples.data() + channel * frameCount;
  }
  sink.pushPlanar(planes.data(), frameCount, channels, sampleRateHz);
}

}  // namespace

void applySinkCall(InputSink& sink, const Message& message) {
  const Value& header = message.header;
  const std::string& method = header["method"].asString();
  if (method == "pushBuffer") {
    pushBuffer(sink, message);
  } else if (method == "reportRoute") {
    sink.reportRoute(parseRoute(header["route"]));
  } else if (method == "reportRouteUnconfirmed") {
    sink.reportRouteUnconfirmed();
  } else if (method == "reportInterruption") {
    sink.reportInterruption(parseInterruptionReason(header["reason"].asString()));
  } else if (method == "reportStreamStopped") {
    sink.reportStreamStopped(header["cause"].asString());
  } else if (method == "reportDroppedFrames") {
    sink.reportDroppedFrames(header["frameCount"].asInt64());
  } else {
    throw std::runtime_error("unknown sink method \"" + method + "\"");
  }
}

}  // namespace baretake

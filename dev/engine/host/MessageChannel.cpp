#include "MessageChannel.h"

#include <array>
#include <cstdint>
#include <cstdio>
#include <cstdlib>
#include <cstring>
#include <stdexcept>

namespace baretake {
namespace {

enum class ValueTag : uint8_t { null, boolean, number, string, array, object };

// The byte counts of a message's header and payload.
using MessageSizes = std::array<uint32_t, 2>;

std::string_view consumeBytes(std::string_view& input, size_t byteCount) {
  if (byteCount > input.size()) throw std::runtime_error("truncated message header");
  const std::string_view bytes = input.substr(0, byteCount);
  input.remove_prefix(byteCount);
  return bytes;
}

template <typename Scalar>
Scalar decodeScalar(std::string_view& input) {
  Scalar scalar{};
  const std::string_view bytes = consumeBytes(input, sizeof scalar);
  std::memcpy(&scalar, bytes.data(), bytes.size());
  return scalar;
}

std::string decodeString(std::string_view& input) {
  const auto byteCount = decodeScalar<uint32_t>(input);
  return std::string(consumeBytes(input, byteCount));
}

Value decodeValue(std::string_view& input) {
  switch (decodeScalar<ValueTag>(input)) {
    case ValueTag::null:
      return {};
    case ValueTag::boolean:
      return decodeScalar<uint8_t>(input) != 0;
    case ValueTag::number:
      return decodeScalar<double>(input);
    case ValueTag::string:
      return decodeString(input);
    case ValueTag::array: {
      Value::Array items(decodeScalar<uint32_t>(input));
      for (Value& item : items) item = decodeValue(input);
      return items;
    }
    case ValueTag::object: {
      Value::Object members(decodeScalar<uint32_t>(input));
      for (Value::Member& member : members) {
        member.key = decodeString(input);
        member.value = decodeValue(input);
      }
      return members;
    }
  }
  throw std::runtime_error("unknown value tag in message header");
}

bool readInput(void* destination, size_t byteCount) {
  return std::fread(destination, 1, byteCount, stdin) == byteCount;
}

void writeOutput(const void* bytes, size_t byteCount) {
  if (byteCount == 0) return;
  // A failed write means that the parent has exited.
  if (std::fwrite(bytes, 1, byteCount, stdout) != byteCount) std::_Exit(EXIT_FAILURE);
}

}  // namespace

std::optional<Message> MessageChannel::readMessage() {
  MessageSizes sizes{};
  if (!readInput(sizes.data(), sizeof sizes)) return std::nullopt;
  std::string header(sizes[0], '\0');
  std::string payload(sizes[1], '\0');
  if (!readInput(header.data(), header.size())) return std::nullopt;
  if (!readInput(payload.data(), payload.size())) return std::nullopt;
  std::string_view headerInput = header;
  return Message{decodeValue(headerInput), std::move(payload)};
}

void MessageChannel::sendMessage(const Value::Object& header, std::string_view payload) {
  const std::string json = Value(header).toJson();
  const MessageSizes sizes{static_cast<uint32_t>(json.size()),
                           static_cast<uint32_t>(payload.size())};
  const std::lock_guard lock(outputMutex_);
  writeOutput(sizes.data(), sizeof sizes);
  writeOutput(json.data(), json.size());
  writeOutput(payload.data(), payload.size());
  std::fflush(stdout);
}

}  // namespace baretake

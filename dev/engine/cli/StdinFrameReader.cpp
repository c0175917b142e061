#include "cli/StdinFrameReader.h"

#include <poll.h>
#include <unistd.h>

#include <chrono>
#include <cstring>

#include "io/PosixCalls.h"

namespace baretake {
namespace {

constexpr size_t kSampleCapacity = 65536;

bool waitUntilReadable(TimePoint deadline) {
  const auto timeout = std::chrono::ceil<std::chrono::milliseconds>(deadline - SteadyClock::now());
  pollfd input{.fd = STDIN_FILENO, .events = POLLIN, .revents = 0};
  return timeout.count() > 0 && ::poll(&input, 1, static_cast<int>(timeout.count())) > 0;
}

}  // namespace

StdinFrameReader::StdinFrameReader(int channels)
    : frameSizeBytes_(channels * sizeof(float)), samples_(kSampleCapacity) {}

std::span<const float> StdinFrameReader::readFrames(Duration timeout) {
  const auto bytes = std::as_writable_bytes(std::span<float>(samples_));
  const size_t partialByteCount = byteCount_ % frameSizeBytes_;
  std::memmove(bytes.data(), bytes.data() + byteCount_ - partialByteCount, partialByteCount);
  byteCount_ = partialByteCount;

  const TimePoint deadline = SteadyClock::now() + timeout;
  while (!hasEnded_ && byteCount_ < bytes.size() && waitUntilReadable(deadline)) {
    const auto unfilled = bytes.subspan(byteCount_);
    const ssize_t readCount =
        retryOnInterrupt([&] { return ::read(STDIN_FILENO, unfilled.data(), unfilled.size()); });
    if (readCount < 0) throwSystemError("read", "stdin");
    hasEnded_ = readCount == 0;
    byteCount_ += static_cast<size_t>(readCount);
  }
  return {samples_.data(), (byteCount_ - byteCount_ % frameSizeBytes_) / sizeof(float)};
}

}  // namespace baretake

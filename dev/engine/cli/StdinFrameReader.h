#pragma once

#include <cstddef>
#include <span>
#include <vector>

#include "common/Duration.h"

namespace baretake {

// Reads whole float32 frames from stdin, however the bytes are split across writes.
class StdinFrameReader {
 public:
  explicit StdinFrameReader(int channels);

  // Returns what arrives until `timeout`, the end of input or a full buffer, whichever is first.
  // The samples are valid until the next call.
  std::span<const float> readFrames(Duration timeout);

  [[nodiscard]] bool hasEnded() const { return hasEnded_; }

 private:
  size_t frameSizeBytes_;
  std::vector<float> samples_;
  size_t byteCount_ = 0;
  bool hasEnded_ = false;
};

}  // namespace baretake

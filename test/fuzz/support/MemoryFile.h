#pragma once

#include <algorithm>
#include <vector>

#include "io/File.h"

namespace baretake {

class MemoryFile : public File {
 public:
  explicit MemoryFile(std::span<const uint8_t> bytes) : bytes_(bytes.begin(), bytes.end()) {}

  [[nodiscard]] const std::vector<uint8_t>& getBytes() const { return bytes_; }

  size_t readAt(uint64_t offset, std::span<uint8_t> destination) override {
    if (offset >= bytes_.size()) return 0;
    const size_t size = std::min<uint64_t>(destination.size(), bytes_.size() - offset);
    std::copy_n(&bytes_[offset], size, destination.begin());
    return size;
  }

  void writeAt(uint64_t offset, std::span<const uint8_t> bytes) override {
    bytes_.resize(std::max<uint64_t>(bytes_.size(), offset + bytes.size()));
    std::copy(bytes.begin(), bytes.end(), bytes_.data() + offset);
  }

  uint64_t getSize() override { return bytes_.size(); }
  void truncate(uint64_t size) override { bytes_.resize(size); }
  void sync() override {}

 private:
  std::vector<uint8_t> bytes_;
};

}  // namespace baretake

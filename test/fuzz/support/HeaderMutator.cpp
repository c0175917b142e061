// libFuzzer's own mutations mostly land in audio or padding, or shift every later offset. Most of
// these change, in place, the fields that follow a chunk or box type.
#include <algorithm>
#include <cctype>
#include <cstdint>
#include <random>
#include <span>
#include <vector>

extern "C" size_t LLVMFuzzerMutate(uint8_t* data, size_t size, size_t maxSize);

namespace {

constexpr size_t kTypeSize = 4;
constexpr size_t kFieldSize = 8;
constexpr size_t kHeaderSize = 48;

// The start of the input, and the offset of the field before each run of four letters.
std::vector<size_t> findHeaderOffsets(std::span<const uint8_t> bytes) {
  std::vector<size_t> offsets{0};
  size_t letterCount = 0;
  for (size_t offset = kTypeSize; offset < bytes.size(); ++offset) {
    letterCount = std::isalpha(bytes[offset]) != 0 ? letterCount + 1 : 0;
    if (letterCount == kTypeSize) offsets.push_back(offset + 1 - 2 * kTypeSize);
  }
  return offsets;
}

}  // namespace

extern "C" size_t LLVMFuzzerCustomMutator(uint8_t* data, size_t size, size_t maxSize,
                                          unsigned seed) {
  std::minstd_rand random(seed);
  if (size < kFieldSize || random() % 4 == 0) return LLVMFuzzerMutate(data, size, maxSize);
  const std::vector<size_t> headerOffsets = findHeaderOffsets({data, size});
  const size_t offset = headerOffsets[random() % headerOffsets.size()] + random() % kHeaderSize;
  LLVMFuzzerMutate(data + std::min(offset, size - kFieldSize), kFieldSize, kFieldSize);
  return size;
}

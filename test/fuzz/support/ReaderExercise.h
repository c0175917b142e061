#pragma once

#include <stdexcept>

#include "common/EngineError.h"
#include "formats/ContainerHandler.h"
#include "support/MemoryFile.h"

namespace baretake {

// Reads at the end, the start and the middle of a file. Only an EngineError is an accepted failure.
inline void exerciseReader(ContainerHandler& handler, std::span<const uint8_t> bytes) {
  constexpr int64_t kFramesPerRead = 5000;
  try {
    const auto reader = handler.openReader(std::make_shared<MemoryFile>(bytes));
    const AudioFileInfo& info = reader->getInfo();
    validateFormat(info.format);
    std::vector<float> samples(kFramesPerRead * info.format.channels);
    for (const int64_t frame : {info.frameCount, int64_t{0}, info.frameCount / 2}) {
      reader->seekToFrame(frame);
      const auto frameCount = static_cast<int64_t>(reader->readFrames(samples));
      if (frameCount != std::min(kFramesPerRead, info.frameCount - frame)) {
        throw std::logic_error("readFrames disagrees with the frameCount of getInfo");
      }
    }
  } catch (const EngineError&) {
    return;
  }
}

}  // namespace baretake

#pragma once

#include <cstdint>
#include <memory>
#include <string>
#include <utility>

#include "common/Value.h"
#include "formats/AudioFiles.h"

namespace baretake {

// Decodes one file at a time for the preview's player. The file stays open, as in a phone's
// player, so that renaming it does not end playback.
class PlaybackDecoder {
 public:
  explicit PlaybackDecoder(AudioFiles audioFiles) : audioFiles_(std::move(audioFiles)) {}

  // Runs the request's "method" and returns the payload of its reply.
  std::string executeRequest(const Value& request);

 private:
  std::string decodeFrames(int64_t fromFrame, size_t frameCount);

  AudioFiles audioFiles_;
  std::unique_ptr<AudioReader> reader_;
  int64_t nextFrame_ = 0;
};

}  // namespace baretake

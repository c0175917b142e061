#include "PlaybackDecoder.h"

#include <vector>

#include "common/EngineError.h"

namespace baretake {

std::string PlaybackDecoder::executeRequest(const Value& request) {
  const std::string& method = request["method"].asString();
  if (method == "decodeFrames") {
    return decodeFrames(request["fromFrame"].asInt64(), request["frameCount"].asInt());
  }
  reader_ = method == "open" ? audioFiles_.openReader(request["path"].asString()) : nullptr;
  nextFrame_ = 0;
  return {};
}

std::string PlaybackDecoder::decodeFrames(int64_t fromFrame, size_t frameCount) {
  if (!reader_) throw EngineError(ErrorCode::invalidState, "the decoder has no open file");
  const size_t channels = reader_->getInfo().format.channels;
  std::vector<float> samples(frameCount * channels);
  if (fromFrame != nextFrame_) reader_->seekToFrame(fromFrame);
  const size_t readFrameCount = reader_->readFrames(samples);
  nextFrame_ = fromFrame + static_cast<int64_t>(readFrameCount);
  return {reinterpret_cast<const char*>(samples.data()), readFrameCount * channels * sizeof(float)};
}

}  // namespace baretake

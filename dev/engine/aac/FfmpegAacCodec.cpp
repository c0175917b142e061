#include "aac/FfmpegAacCodec.h"

#include <algorithm>
#include <string>

#include "aac/FfmpegProcess.h"
#include "common/EngineError.h"

namespace baretake {
namespace {

constexpr int kFfmpegPrimingFrameCount = 1024;
constexpr int kMaxPacketBitsPerChannel = 6144;

// ffmpeg reads up to 4096 frames at a time, and its encoder holds back one packet.
constexpr int kMaxBufferedFrameCount = 4096 + kAacFramesPerPacket;
constexpr int kEncoderTimeoutMs = 3000;

// ADTS headers delimit the packets in ffmpeg's input and output.
constexpr size_t kAdtsHeaderSize = 7;
constexpr size_t kMaxAdtsFrameSize = 8191;

std::vector<uint8_t> buildAdtsFrame(std::span<const uint8_t> packet, int sampleRateHz,
                                    int channels) {
  const size_t frameSize = kAdtsHeaderSize + packet.size();
  if (frameSize > kMaxAdtsFrameSize) {
    throw EngineError(ErrorCode::codecFailed, "AAC packet size " + std::to_string(packet.size()) +
                                                  " exceeds the ADTS limit");
  }
  const int frequencyIndex = sampleRateHz == 48000 ? 3 : 4;
  std::vector<uint8_t> frame(frameSize);
  frame[0] = 0xFF;
  frame[1] = 0xF1;                                              // MPEG-4, no CRC.
  frame[2] = static_cast<uint8_t>(0x40 | frequencyIndex << 2);  // AAC-LC.
  frame[3] = static_cast<uint8_t>(channels << 6 | frameSize >> 11);
  frame[4] = static_cast<uint8_t>(frameSize >> 3);
  frame[5] = static_cast<uint8_t>(frameSize << 5 | 0x1F);
  frame[6] = 0xFC;
  std::copy(packet.begin(), packet.end(), frame.begin() + kAdtsHeaderSize);
  return frame;
}

// Removes the complete ADTS frames from the front of `stream`.
std::vector<AacPacket> extractPackets(std::vector<uint8_t>& stream) {
  std::vector<AacPacket> packets;
  std::span<const uint8_t> remaining = stream;
  while (remaining.size() >= kAdtsHeaderSize) {
    const size_t frameSize = (remaining[3] & 0x03) << 11 | remaining[4] << 3 | remaining[5] >> 5;
    if (remaining[0] != 0xFF || frameSize <= kAdtsHeaderSize) {
      throw EngineError(ErrorCode::codecFailed, "ffmpeg wrote an invalid ADTS header");
    }
    if (frameSize > remaining.size()) break;
    packets.emplace_back(remaining.data() + kAdtsHeaderSize, remaining.data() + frameSize);
    remaining = remaining.subspan(frameSize);
  }
  stream.erase(stream.begin(), stream.end() - std::ssize(remaining));
  return packets;
}

class FfmpegAacEncoder : public AacEncoder {
 public:
  FfmpegAacEncoder(int sampleRateHz, int channels, int bitrateKbps)
      : process_(
            {"-f", "f32le", "-ar", std::to_string(sampleRateHz), "-ac", std::to_string(channels)},
            {"-c:a", "aac", "-b:a", std::to_string(bitrateKbps) + "k", "-f", "adts"}),
        channels_(channels) {}

  std::vector<AacPacket> encodeFrames(std::span<const float> interleavedSamples) override {
    const auto* bytes = reinterpret_cast<const uint8_t*>(interleavedSamples.data());
    process_.writeInput({bytes, interleavedSamples.size_bytes()}, output_);
    bufferedFrameCount_ += std::ssize(interleavedSamples) / channels_;

    // A phone's encoder is synchronous, so wait for ffmpeg instead of queueing input for it.
    std::vector<AacPacket> packets;
    collectPackets(packets);
    while (isSynchronous_ && bufferedFrameCount_ >= kMaxBufferedFrameCount) {
      isSynchronous_ = process_.waitForOutput(output_, kEncoderTimeoutMs);
      collectPackets(packets);
    }
    return packets;
  }

  std::vector<AacPacket> flushPackets() override {
    process_.closeInput(output_);
    return extractPackets(output_);
  }

  [[nodiscard]] int getPrimingFrameCount() const override { return kFfmpegPrimingFrameCount; }

 private:
  void collectPackets(std::vector<AacPacket>& packets) {
    for (AacPacket& packet : extractPackets(output_)) {
      packets.push_back(std::move(packet));
      bufferedFrameCount_ -= kAacFramesPerPacket;
    }
  }

  FfmpegProcess process_;
  int channels_;
  int64_t bufferedFrameCount_ = 0;
  // Cleared by a timeout, so that an ffmpeg version that buffers more stalls capture only once.
  bool isSynchronous_ = true;
  std::vector<uint8_t> output_;
};

class FfmpegAacDecoder : public AacDecoder {
 public:
  FfmpegAacDecoder(int sampleRateHz, int channels)
      : process_({"-f", "aac"}, {"-ar", std::to_string(sampleRateHz), "-ac",
                                 std::to_string(channels), "-f", "f32le"}),
        sampleRateHz_(sampleRateHz),
        channels_(channels) {}

  std::vector<float> decodePacket(std::span<const uint8_t> packet) override {
    process_.writeInput(buildAdtsFrame(packet, sampleRateHz_, channels_), output_);
    return extractSamples();
  }

  std::vector<float> flushSamples() override {
    process_.closeInput(output_);
    return extractSamples();
  }

 private:
  // Removes the complete frames from the front of output_.
  std::vector<float> extractSamples() {
    const size_t frameCount = output_.size() / (sizeof(float) * channels_);
    std::vector<float> samples(frameCount * channels_);
    const auto end = output_.begin() + static_cast<ptrdiff_t>(samples.size() * sizeof(float));
    std::copy(output_.begin(), end, reinterpret_cast<uint8_t*>(samples.data()));
    output_.erase(output_.begin(), end);
    return samples;
  }

  FfmpegProcess process_;
  int sampleRateHz_;
  int channels_;
  std::vector<uint8_t> output_;
};

}  // namespace

int FfmpegAacCodec::getMaxBitrateKbps(int sampleRateHz, int channels) {
  return kMaxPacketBitsPerChannel / kAacFramesPerPacket * channels * sampleRateHz / 1000;
}

std::unique_ptr<AacEncoder> FfmpegAacCodec::createEncoder(int sampleRateHz, int channels,
                                                          int bitrateKbps) {
  return std::make_unique<FfmpegAacEncoder>(sampleRateHz, channels, bitrateKbps);
}

// The core accepts only AAC-LC at 44.1 or 48 kHz, which the first two parameters describe fully.
std::unique_ptr<AacDecoder> FfmpegAacCodec::createDecoder(
    int sampleRateHz, int channels, std::span<const uint8_t> /*audioSpecificConfig*/) {
  return std::make_unique<FfmpegAacDecoder>(sampleRateHz, channels);
}

}  // namespace baretake

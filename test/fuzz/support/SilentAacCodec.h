#pragma once

#include "common/EngineError.h"
#include "formats/AacCodec.h"

namespace baretake {

// Decodes every packet to silence: the container is the subject, and the real codec is not ours.
class SilentAacCodec : public AacCodec {
 public:
  int getMaxBitrateKbps(int, int) override { return 0; }

  std::unique_ptr<AacEncoder> createEncoder(int, int, int) override {
    throw EngineError(ErrorCode::codecFailed, "SilentAacCodec has no encoder");
  }

  std::unique_ptr<AacDecoder> createDecoder(int, int channels, std::span<const uint8_t>) override {
    return std::make_unique<Decoder>(channels);
  }

 private:
  class Decoder : public AacDecoder {
   public:
    explicit Decoder(size_t channels) : silence_(channels * kAacFramesPerPacket) {}

    std::vector<float> decodePacket(std::span<const uint8_t>) override { return silence_; }
    std::vector<float> flushSamples() override { return {}; }

   private:
    std::vector<float> silence_;
  };
};

}  // namespace baretake

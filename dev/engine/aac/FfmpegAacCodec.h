#pragma once

#include "formats/AacCodec.h"

namespace baretake {

// The desktop stand-in for a phone's AAC codec. Each encoder and decoder runs one ffmpeg process.
class FfmpegAacCodec : public AacCodec {
 public:
  int getMaxBitrateKbps(int sampleRateHz, int channels) override;
  std::unique_ptr<AacEncoder> createEncoder(int sampleRateHz, int channels,
                                            int bitrateKbps) override;
  std::unique_ptr<AacDecoder> createDecoder(int sampleRateHz, int channels,
                                            std::span<const uint8_t> audioSpecificConfig) override;
};

}  // namespace baretake

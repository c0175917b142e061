#include <algorithm>
#include <stdexcept>

#include "common/EngineError.h"
#include "dsp/Quantization.h"
#include "formats/alac/AlacDecoder.h"
#include "formats/alac/AlacEncoder.h"

namespace baretake {
namespace {

// Mutated packets decode to extreme signals, which also makes them good input for the encoder.
void checkRoundTrip(const AudioFormat& format, std::vector<float> samples) {
  samples.resize(std::min(samples.size(), size_t{kAlacFramesPerPacket} * format.channels));
  std::vector<int32_t> saturatedSamples(samples.size());
  quantizeSamples(samples, format.bitDepth, saturatedSamples);
  dequantizeSamples(saturatedSamples, format.bitDepth, samples);
  if (decodeAlacPacket({.format = format}, encodeAlacPacket(format, samples)) != samples) {
    throw std::logic_error("decodeAlacPacket does not invert encodeAlacPacket");
  }
}

// `input` is a magic cookie followed by one packet.
void exerciseCodec(std::span<const uint8_t> input) {
  AlacConfig config;
  std::vector<float> samples;
  try {
    config = parseAlacConfig(input);
    samples = decodeAlacPacket(config, input.subspan(kAlacMagicCookieSize));
  } catch (const EngineError&) {
    return;
  }
  checkRoundTrip(config.format, samples);
}

}  // namespace
}  // namespace baretake

extern "C" int LLVMFuzzerTestOneInput(const uint8_t* data, size_t size) {
  baretake::exerciseCodec({data, size});
  return 0;
}

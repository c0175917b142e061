#include "cli/FileCommands.h"

#include <algorithm>

#include "api/FileValues.h"
#include "jobs/Conversion.h"

namespace baretake {
namespace {

// The app's defaults, for a conversion between AAC and a lossless container.
constexpr int kDefaultBitDepth = 24;
constexpr int kDefaultBitrateKbps = 192;

// An omitted option keeps the source's value where the container allows it.
AudioFormat parseOutputFormat(const CommandArguments& arguments, const AudioFormat& source) {
  AudioFormat format = source;
  format.container = parseContainer(arguments.getRequiredText("--container"));
  if (format.container == Container::aac) {
    format.sampleRateHz = std::min(source.sampleRateHz, kMaxAacSampleRateHz);
    format.bitDepth = 0;
    if (format.bitrateKbps == 0) format.bitrateKbps = kDefaultBitrateKbps;
  } else {
    format.bitrateKbps = 0;
    if (format.bitDepth == 0) format.bitDepth = kDefaultBitDepth;
  }
  format.sampleRateHz = arguments.findInt("--rate").value_or(format.sampleRateHz);
  format.bitDepth = arguments.findInt("--bits").value_or(format.bitDepth);
  format.bitrateKbps = arguments.findInt("--kbps").value_or(format.bitrateKbps);
  return format;
}

}  // namespace

Value describeFile(const AudioFileInfo& info) {
  const Value format = toValue(info.format);
  return Value::Object{
      {"container", format["container"]}, {"sampleRateHz", format["sampleRateHz"]},
      {"bitDepth", format["bitDepth"]},   {"channels", format["channels"]},
      {"frames", info.frameCount},
  };
}

Value runProbeCommand(const AudioFiles& audioFiles, const CommandArguments& arguments) {
  return describeFile(audioFiles.probeFile(arguments.getPath(0)));
}

Value runPeaksCommand(const AudioFiles& audioFiles, const CommandArguments& arguments) {
  return Value::Object{{"peaks", toValue(audioFiles.readPeaks(arguments.getPath(0)))}};
}

Value runRecoverCommand(const AudioFiles& audioFiles, const CommandArguments& arguments) {
  audioFiles.recoverAudioFile(arguments.getPath(0));
  return runProbeCommand(audioFiles, arguments);
}

Value runConvertCommand(const AudioFiles& audioFiles, const CommandArguments& arguments) {
  const ConversionRequest request{
      .sourcePath = arguments.getPath(0),
      .destinationPath = arguments.getPath(1),
      .format = parseOutputFormat(arguments, audioFiles.probeFile(arguments.getPath(0)).format),
      .fromFrame = arguments.findInt64("--from-frame").value_or(0),
      .toFrame = arguments.findInt64("--to-frame"),
      .tags = std::nullopt,
  };
  const std::atomic<bool> isCancelled = false;
  return describeFile(convertFile(audioFiles, request, isCancelled, [](double) {}));
}

}  // namespace baretake

// The desktop driver of the core, for tests and benchmarks. See docs/audio-files.md.
#include <iostream>

#include "aac/FfmpegAacCodec.h"
#include "cli/FileCommands.h"
#include "cli/RecordCommand.h"
#include "common/EngineError.h"

namespace baretake {
namespace {

struct Subcommand {
  std::string name;
  std::string usage;
  size_t pathCount;
  std::vector<std::string> optionNames;
  Value (*run)(const AudioFiles&, const CommandArguments&);
};

std::vector<Subcommand> listSubcommands() {
  return {
      {"record",
       "OUT --container C --rate HZ --channels N (--bits B | --kbps K)",
       1,
       {"--container", "--rate", "--channels", "--bits", "--kbps"},
       runRecordCommand},
      {"recover", "FILE", 1, {}, runRecoverCommand},
      {"probe", "FILE", 1, {}, runProbeCommand},
      {"peaks", "FILE", 1, {}, runPeaksCommand},
      {"convert",
       "IN OUT --container C [--rate HZ] [--bits B | --kbps K] [--from-frame A] [--to-frame B]",
       2,
       {"--container", "--rate", "--bits", "--kbps", "--from-frame", "--to-frame"},
       runConvertCommand},
  };
}

Value runSubcommand(std::span<const std::string> words) {
  std::string usage = "expected one of";
  for (const Subcommand& subcommand : listSubcommands()) {
    if (!words.empty() && words.front() == subcommand.name) {
      const CommandArguments arguments(words.subspan(1), subcommand.pathCount,
                                       subcommand.optionNames);
      const AudioFiles audioFiles(std::make_shared<PosixStorage>(),
                                  std::make_shared<FfmpegAacCodec>());
      return subcommand.run(audioFiles, arguments);
    }
    usage += "\n  engine-cli " + subcommand.name + " " + subcommand.usage;
  }
  throw EngineError(ErrorCode::invalidArgument, usage);
}

}  // namespace
}  // namespace baretake

int main(int argumentCount, char** arguments) {
  try {
    const std::vector<std::string> words(arguments + 1, arguments + argumentCount);
    std::cout << baretake::runSubcommand(words).toJson() << '\n';
    return 0;
  } catch (const std::exception& error) {
    std::cerr << "engine-cli: " << error.what() << '\n';
    return 1;
  }
}

#pragma once

#include "cli/CommandArguments.h"
#include "common/Value.h"
#include "formats/AudioFiles.h"

namespace baretake {

// What every subcommand except peaks prints.
Value describeFile(const AudioFileInfo& info);

Value runProbeCommand(const AudioFiles& audioFiles, const CommandArguments& arguments);
Value runPeaksCommand(const AudioFiles& audioFiles, const CommandArguments& arguments);
Value runRecoverCommand(const AudioFiles& audioFiles, const CommandArguments& arguments);
Value runConvertCommand(const AudioFiles& audioFiles, const CommandArguments& arguments);

}  // namespace baretake

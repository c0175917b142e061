#pragma once

#include "cli/CommandArguments.h"
#include "common/Value.h"
#include "formats/AudioFiles.h"

namespace baretake {

// Records interleaved float32 frames from stdin until its end. A partial last frame is ignored.
Value runRecordCommand(const AudioFiles& audioFiles, const CommandArguments& arguments);

}  // namespace baretake

#include "formats/m4a/M4aHandler.h"
#include "support/ReaderExercise.h"
#include "support/SilentAacCodec.h"

extern "C" int LLVMFuzzerTestOneInput(const uint8_t* data, size_t size) {
  baretake::M4aHandler handler(std::make_shared<baretake::SilentAacCodec>());
  baretake::exerciseReader(handler, {data, size});
  return 0;
}

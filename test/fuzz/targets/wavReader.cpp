#include "formats/wav/WavHandler.h"
#include "support/ReaderExercise.h"

extern "C" int LLVMFuzzerTestOneInput(const uint8_t* data, size_t size) {
  baretake::WavHandler handler;
  baretake::exerciseReader(handler, {data, size});
  return 0;
}

#include "formats/FileType.h"
#include "formats/flac/FlacHandler.h"
#include "formats/m4a/M4aHandler.h"
#include "formats/wav/WavHandler.h"
#include "support/ReaderExercise.h"
#include "support/SilentAacCodec.h"

namespace baretake {
namespace {

std::unique_ptr<ContainerHandler> createHandler(FileType fileType) {
  if (fileType == FileType::wav) return std::make_unique<WavHandler>();
  if (fileType == FileType::flac) return std::make_unique<FlacHandler>();
  return std::make_unique<M4aHandler>(std::make_shared<SilentAacCodec>());
}

void exerciseRepair(const std::vector<uint8_t>& originalBytes) {
  const auto file = std::make_shared<MemoryFile>(originalBytes);
  std::unique_ptr<ContainerHandler> handler;
  try {
    handler = createHandler(identifyFileType(*file));
    handler->repairFile(file);
  } catch (const EngineError&) {
    if (file->getBytes() != originalBytes)
      throw std::logic_error("a refused repair changed the file");
    return;
  }

  // A repaired file must open and accept metadata, so from here an EngineError is a finding too.
  const std::vector<uint8_t> repairedBytes = file->getBytes();
  handler->repairFile(file);
  if (file->getBytes() != repairedBytes) throw std::logic_error("repairFile is not idempotent");

  const AudioFileInfo info = handler->openReader(file)->getInfo();
  handler->writeMetadata(file, info.metadata);
  if (handler->openReader(file)->getInfo().frameCount != info.frameCount) {
    throw std::logic_error("writeMetadata changed the frame count");
  }
}

}  // namespace
}  // namespace baretake

extern "C" int LLVMFuzzerTestOneInput(const uint8_t* data, size_t size) {
  baretake::exerciseRepair({data, data + size});
  return 0;
}

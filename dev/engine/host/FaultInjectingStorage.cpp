#include "FaultInjectingStorage.h"

#include <utility>

#include "common/EngineError.h"

namespace baretake {

class FaultInjectingStorage::FaultInjectingFile : public File {
 public:
  FaultInjectingFile(FaultInjectingStorage& storage, std::string path, std::shared_ptr<File> file)
      : storage_(storage), path_(std::move(path)), file_(std::move(file)) {}

  size_t readAt(uint64_t offset, std::span<uint8_t> destination) override {
    return file_->readAt(offset, destination);
  }

  void writeAt(uint64_t offset, std::span<const uint8_t> bytes) override {
    const uint64_t endOffset = offset + bytes.size();
    const uint64_t size = file_->getSize();
    storage_.reserveWrite(endOffset > size ? endOffset - size : 0);
    file_->writeAt(offset, bytes);
  }

  uint64_t getSize() override { return file_->getSize(); }

  void truncate(uint64_t size) override { file_->truncate(size); }

  void sync() override {
    storage_.reserveWrite(0);
    const uint64_t size = file_->getSize();
    file_->sync();
    const std::lock_guard lock(storage_.mutex_);
    storage_.syncedSizes_[path_] = size;
  }

 private:
  FaultInjectingStorage& storage_;
  std::string path_;
  std::shared_ptr<File> file_;
};

std::shared_ptr<File> FaultInjectingStorage::openFile(const std::string& path, OpenMode mode) {
  return std::make_shared<FaultInjectingFile>(*this, path, PosixStorage::openFile(path, mode));
}

uint64_t FaultInjectingStorage::getFreeBytes(const std::string& directory) {
  const uint64_t realFreeBytes = PosixStorage::getFreeBytes(directory);
  const std::lock_guard lock(mutex_);
  return faults_.freeBytes.value_or(realFreeBytes);
}

void FaultInjectingStorage::setFaults(const StorageFaults& faults) {
  const std::lock_guard lock(mutex_);
  faults_ = faults;
  faultsChanged_.notify_all();
}

uint64_t FaultInjectingStorage::getSyncedSize(const std::string& path) {
  const std::lock_guard lock(mutex_);
  return syncedSizes_[path];
}

void FaultInjectingStorage::reserveWrite(uint64_t addedByteCount) {
  std::unique_lock lock(mutex_);
  faultsChanged_.wait(lock, [this] { return !faults_.isStalled; });
  if (faults_.isFailing) throw EngineError(ErrorCode::ioFailed, "injected I/O error");
  if (addedByteCount == 0) return;
  if (faults_.isFull || (faults_.freeBytes && addedByteCount > *faults_.freeBytes)) {
    throw EngineError(ErrorCode::storageFull, "no space left on the simulated volume");
  }
  if (faults_.freeBytes) *faults_.freeBytes -= addedByteCount;
}

}  // namespace baretake

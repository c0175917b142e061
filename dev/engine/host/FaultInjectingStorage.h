#pragma once

#include <condition_variable>
#include <cstdint>
#include <map>
#include <memory>
#include <mutex>
#include <optional>
#include <string>

#include "io/Storage.h"

namespace baretake {

// Mirrors StorageFaults in dev/host/EngineHost.ts, which documents each field.
struct StorageFaults {
  std::optional<uint64_t> freeBytes;
  bool isFull = false;
  bool isFailing = false;
  bool isStalled = false;
};

// Real files on a volume whose free space, write failures and stalls are set from outside.
class FaultInjectingStorage : public PosixStorage {
 public:
  std::shared_ptr<File> openFile(const std::string& path, OpenMode mode) override;
  uint64_t getFreeBytes(const std::string& directory) override;

  void setFaults(const StorageFaults& faults);

  // How much of the file a power loss would keep: its size at its last sync.
  uint64_t getSyncedSize(const std::string& path);

 private:
  class FaultInjectingFile;

  // Blocks while stalled, then throws the injected error or deducts from the free space.
  void reserveWrite(uint64_t addedByteCount);

  std::mutex mutex_;
  std::condition_variable faultsChanged_;
  StorageFaults faults_;
  std::map<std::string, uint64_t> syncedSizes_;
};

}  // namespace baretake

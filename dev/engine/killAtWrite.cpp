// kill-at-write recover|tags FILE INDEX
// Runs the operation and raises SIGKILL in place of its write or truncation number INDEX.
#include <csignal>
#include <iostream>
#include <utility>

#include "aac/FfmpegAacCodec.h"
#include "formats/AudioFiles.h"

namespace baretake {
namespace {

class KillingFile final : public File {
 public:
  KillingFile(std::shared_ptr<File> file, int fatalWriteIndex)
      : file_(std::move(file)), remainingWriteCount_(fatalWriteIndex) {}

  size_t readAt(uint64_t offset, std::span<uint8_t> destination) override {
    return file_->readAt(offset, destination);
  }

  // The kernel can abandon a write between two pages, so the fatal one is torn there.
  void writeAt(uint64_t offset, std::span<const uint8_t> bytes) override {
    constexpr size_t kPageSize = 4096;
    if (remainingWriteCount_-- == 0) {
      const size_t firstPageSize = kPageSize - offset % kPageSize;
      if (firstPageSize < bytes.size()) file_->writeAt(offset, bytes.first(firstPageSize));
      std::raise(SIGKILL);
    }
    file_->writeAt(offset, bytes);
  }

  void truncate(uint64_t size) override {
    if (remainingWriteCount_-- == 0) std::raise(SIGKILL);
    file_->truncate(size);
  }

  uint64_t getSize() override { return file_->getSize(); }
  void sync() override { file_->sync(); }

 private:
  std::shared_ptr<File> file_;
  int remainingWriteCount_;
};

class KillingStorage final : public PosixStorage {
 public:
  explicit KillingStorage(int fatalWriteIndex) : fatalWriteIndex_(fatalWriteIndex) {}

  std::shared_ptr<File> openFile(const std::string& path, OpenMode mode) override {
    return std::make_shared<KillingFile>(PosixStorage::openFile(path, mode), fatalWriteIndex_);
  }

 private:
  int fatalWriteIndex_;
};

void runOperation(const std::string& operation, const std::string& path, int fatalWriteIndex) {
  const AudioFiles audioFiles(std::make_shared<KillingStorage>(fatalWriteIndex),
                              std::make_shared<FfmpegAacCodec>());
  if (operation == "recover") {
    audioFiles.recoverAudioFile(path);
    return;
  }
  FileTags tags;
  tags.takeId = "rewritten";
  tags.markers.assign(100, {0, "A marker long enough to span pages"});
  audioFiles.writeTags(path, tags);
}

}  // namespace
}  // namespace baretake

int main(int argumentCount, char** arguments) {
  try {
    const std::vector<std::string> words(arguments + 1, arguments + argumentCount);
    baretake::runOperation(words.at(0), words.at(1), std::stoi(words.at(2)));
    return 0;
  } catch (const std::exception& error) {
    std::cerr << "kill-at-write: " << error.what() << '\n';
    return 1;
  }
}

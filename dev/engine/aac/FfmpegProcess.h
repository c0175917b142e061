#pragma once

#include <sys/types.h>

#include <cstdint>
#include <span>
#include <string>
#include <vector>

namespace baretake {

// An ffmpeg child process that filters its standard input to its standard output. Failures throw
// codecFailed. The destructor kills a process that is still running.
class FfmpegProcess {
 public:
  FfmpegProcess(const std::vector<std::string>& inputOptions,
                const std::vector<std::string>& outputOptions);
  ~FfmpegProcess();
  FfmpegProcess(const FfmpegProcess&) = delete;
  FfmpegProcess& operator=(const FfmpegProcess&) = delete;

  // Writes all of `input` and appends the bytes that are ready to `output`.
  void writeInput(std::span<const uint8_t> input, std::vector<uint8_t>& output);

  // Appends the next bytes to `output`. Returns false when none arrive within `timeoutMs`.
  bool waitForOutput(std::vector<uint8_t>& output, int timeoutMs);

  // Ends the input, appends the remaining bytes to `output` and waits for the process to exit.
  void closeInput(std::vector<uint8_t>& output);

 private:
  // Returns false on timeout.
  bool waitForEvents(short events, int timeoutMs = -1) const;
  // Returns false at the end of the output.
  bool readAvailableOutput(std::vector<uint8_t>& output) const;
  int waitForExit();

  int socket_ = -1;
  pid_t processId_ = 0;
};

}  // namespace baretake

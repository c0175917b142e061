#include "aac/FfmpegProcess.h"

#include <fcntl.h>
#include <poll.h>
#include <spawn.h>
#include <sys/socket.h>
#include <sys/wait.h>
#include <unistd.h>

#include <array>
#include <cerrno>
#include <csignal>
#include <system_error>

#include "common/EngineError.h"

extern char** environ;

namespace baretake {
namespace {

[[noreturn]] void throwSystemError(const std::string& operation, int errorNumber) {
  throw EngineError(ErrorCode::codecFailed, operation + " failed for ffmpeg: " +
                                                std::generic_category().message(errorNumber));
}

std::vector<std::string> buildArguments(const std::vector<std::string>& inputOptions,
                                        const std::vector<std::string>& outputOptions) {
  // Without -probesize and -flush_packets, ffmpeg buffers seconds of audio.
  std::vector<std::string> arguments = {"ffmpeg",  "-nostdin",   "-loglevel", "quiet",
                                        "-xerror", "-probesize", "32"};
  arguments.insert(arguments.end(), inputOptions.begin(), inputOptions.end());
  arguments.insert(arguments.end(), {"-i", "pipe:0", "-flush_packets", "1"});
  arguments.insert(arguments.end(), outputOptions.begin(), outputOptions.end());
  arguments.emplace_back("pipe:1");
  return arguments;
}

// Returns an errno value. The child inherits no descriptor except `childSocket`: an inherited audio
// file would keep its flock after this process is killed.
int spawnProcess(std::vector<std::string> arguments, int childSocket, pid_t& processId) {
  std::vector<char*> argv;
  argv.reserve(arguments.size() + 1);
  for (std::string& argument : arguments) argv.push_back(argument.data());
  argv.push_back(nullptr);

  posix_spawnattr_t attributes;
  posix_spawn_file_actions_t actions;
  posix_spawnattr_init(&attributes);
  posix_spawn_file_actions_init(&actions);
  posix_spawn_file_actions_adddup2(&actions, childSocket, STDIN_FILENO);
  posix_spawn_file_actions_adddup2(&actions, childSocket, STDOUT_FILENO);
  posix_spawn_file_actions_addopen(&actions, STDERR_FILENO, "/dev/null", O_WRONLY, 0);
#ifdef __APPLE__
  posix_spawnattr_setflags(&attributes, POSIX_SPAWN_CLOEXEC_DEFAULT);
#else
  posix_spawn_file_actions_addclosefrom_np(&actions, STDERR_FILENO + 1);
#endif
  const int result =
      posix_spawnp(&processId, "ffmpeg", &actions, &attributes, argv.data(), environ);
  posix_spawn_file_actions_destroy(&actions);
  posix_spawnattr_destroy(&attributes);
  return result;
}

}  // namespace

FfmpegProcess::FfmpegProcess(const std::vector<std::string>& inputOptions,
                             const std::vector<std::string>& outputOptions) {
  // A socket pair is a two-way pipe whose writes can opt out of SIGPIPE.
  std::array<int, 2> sockets{};
  if (socketpair(AF_UNIX, SOCK_STREAM, 0, sockets.data()) != 0) {
    throwSystemError("socketpair", errno);
  }
  socket_ = sockets[0];
  const int error =
      spawnProcess(buildArguments(inputOptions, outputOptions), sockets[1], processId_);
  close(sockets[1]);
  if (error != 0) {
    close(socket_);
    if (error != ENOENT) throwSystemError("posix_spawnp", error);
    throw EngineError(ErrorCode::codecFailed,
                      "AAC on the desktop needs ffmpeg, which is not on PATH");
  }
  fcntl(socket_, F_SETFL, O_NONBLOCK);
}

FfmpegProcess::~FfmpegProcess() {
  close(socket_);
  if (processId_ == 0) return;
  kill(processId_, SIGKILL);
  waitForExit();
}

void FfmpegProcess::writeInput(std::span<const uint8_t> input, std::vector<uint8_t>& output) {
  while (!input.empty()) {
    // Reading between writes keeps ffmpeg from blocking on a full output buffer.
    waitForEvents(POLLIN | POLLOUT);
    const ssize_t byteCount = send(socket_, input.data(), input.size(), MSG_NOSIGNAL);
    if (byteCount < 0 && errno != EAGAIN) throwSystemError("send", errno);
    if (byteCount > 0) input = input.subspan(static_cast<size_t>(byteCount));
    if (!readAvailableOutput(output)) {
      throw EngineError(ErrorCode::codecFailed, "ffmpeg exited before the end of its input");
    }
  }
}

bool FfmpegProcess::waitForOutput(std::vector<uint8_t>& output, int timeoutMs) {
  return waitForEvents(POLLIN, timeoutMs) && readAvailableOutput(output);
}

void FfmpegProcess::closeInput(std::vector<uint8_t>& output) {
  if (processId_ == 0) return;
  shutdown(socket_, SHUT_WR);
  while (readAvailableOutput(output)) waitForEvents(POLLIN);
  const int status = waitForExit();
  if (status != 0) {
    throw EngineError(ErrorCode::codecFailed,
                      "ffmpeg failed with wait status " + std::to_string(status));
  }
}

bool FfmpegProcess::waitForEvents(short events, int timeoutMs) const {
  pollfd request{.fd = socket_, .events = events, .revents = 0};
  while (poll(&request, 1, timeoutMs) < 0) {
    if (errno != EINTR) throwSystemError("poll", errno);
  }
  return request.revents != 0;
}

bool FfmpegProcess::readAvailableOutput(std::vector<uint8_t>& output) const {
  std::array<uint8_t, 32768> buffer;
  while (true) {
    const ssize_t byteCount = recv(socket_, buffer.data(), buffer.size(), 0);
    if (byteCount == 0) return false;
    if (byteCount < 0 && errno == EAGAIN) return true;
    if (byteCount < 0) throwSystemError("recv", errno);
    output.insert(output.end(), buffer.begin(), buffer.begin() + byteCount);
  }
}

int FfmpegProcess::waitForExit() {
  int status = 0;
  while (waitpid(processId_, &status, 0) < 0 && errno == EINTR) continue;
  processId_ = 0;
  return status;
}

}  // namespace baretake

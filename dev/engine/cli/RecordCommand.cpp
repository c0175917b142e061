#include "cli/RecordCommand.h"

#include <chrono>
#include <future>
#include <memory>
#include <thread>

#include "capture/input/InputBuffer.h"
#include "capture/take/Take.h"
#include "cli/FileCommands.h"
#include "cli/StdinFrameReader.h"

namespace baretake {
namespace {

// Far below the backlog at which a take drops frames.
constexpr std::chrono::seconds kBackPressureThreshold{2};

InputRoute createRoute(const AudioFormat& format) {
  InputRoute route;
  route.sampleRateHz = format.sampleRateHz;
  route.channels = format.channels;
  return route;
}

// A take with the screen locked, minus the supervisor: stdin stands in for the audio callback, and
// the ring is read at the same interval.
class StdinRecorder {
 public:
  StdinRecorder(const AudioFiles& audioFiles, const TakeRequest& request)
      : audioFiles_(audioFiles),
        request_(request),
        route_(createRoute(request.format)),
        reader_(request.format.channels) {
    events_.setLiveUpdatesEnabled(false);
    buffer_.reportRoute(route_);
  }

  ~StdinRecorder() { captureQueue_.shutDown(); }

  StopReason recordUntilStopped() {
    std::future<StopReason> stopReason = stopReason_.get_future();
    postStep(&StdinRecorder::startTake);
    return stopReason.get();
  }

 private:
  void postStep(void (StdinRecorder::*step)()) {
    captureQueue_.postTask([this, step] {
      if (const auto error = catchError([&] { (this->*step)(); })) reportError(*error);
    });
  }

  void reportError(const EngineError& error) {
    stopReason_.set_exception(std::make_exception_ptr(error));
  }

  void startTake() {
    take_ = std::make_unique<Take>(
        request_, route_, Take::Dependencies{audioFiles_, events_, captureQueue_},
        Take::Callbacks{.onStarted = [this](const auto& error) { handleStarted(error); },
                        .onStopped = [this](StopReason reason) { stopReason_.set_value(reason); }});
  }

  void handleStarted(const std::optional<EngineError>& error) {
    if (error) {
      reportError(*error);
    } else {
      postStep(&StdinRecorder::recordNextFrames);
    }
  }

  void recordNextFrames() {
    const std::span<const float> samples = reader_.readFrames(kInputPollInterval);
    buffer_.pushInterleaved(samples.data(), samples.size() / route_.channels, route_.channels,
                            route_.sampleRateHz);
    while (take_->getBacklogDuration() > kBackPressureThreshold) {
      std::this_thread::sleep_for(std::chrono::milliseconds(1));
    }
    while (const auto event = buffer_.readEvent()) {
      if (const auto* frames = std::get_if<InputFrames>(&*event)) {
        take_->handleFrames(*frames, route_, {});
      }
    }

    if (reader_.hasEnded()) {
      take_->stopRecording();
    } else {
      postStep(&StdinRecorder::recordNextFrames);
    }
  }

  const AudioFiles& audioFiles_;
  TakeRequest request_;
  InputRoute route_;
  StdinFrameReader reader_;
  EventChannel events_;
  InputBuffer buffer_;
  std::promise<StopReason> stopReason_;
  TaskQueue captureQueue_;
  std::unique_ptr<Take> take_;
};

AudioFormat parseFormat(const CommandArguments& arguments) {
  const Container container = parseContainer(arguments.getRequiredText("--container"));
  const bool isAac = container == Container::aac;
  if (arguments.findInt(isAac ? "--bits" : "--kbps")) {
    throw EngineError(ErrorCode::invalidArgument,
                      "--kbps applies to aac only, and --bits to the other containers");
  }
  const AudioFormat format{.container = container,
                           .sampleRateHz = arguments.getRequiredInt("--rate"),
                           .channels = arguments.getRequiredInt("--channels"),
                           .bitDepth = isAac ? 0 : arguments.getRequiredInt("--bits"),
                           .bitrateKbps = isAac ? arguments.getRequiredInt("--kbps") : 0};
  validateFormat(format);
  return format;
}

}  // namespace

Value runRecordCommand(const AudioFiles& audioFiles, const CommandArguments& arguments) {
  TakeRequest request;
  request.audioPath = arguments.getPath(0);
  request.format = parseFormat(arguments);

  const StopReason reason = StdinRecorder(audioFiles, request).recordUntilStopped();
  if (reason != StopReason::user) {
    const std::string cause =
        reason == StopReason::lowStorage ? "storage is full" : "a write failed";
    throw EngineError(ErrorCode::ioFailed,
                      cause + "; \"" + request.audioPath + "\" keeps the audio up to that point");
  }
  return describeFile(audioFiles.probeFile(request.audioPath));
}

}  // namespace baretake

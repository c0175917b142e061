add_executable(engine-host
  FaultInjectingStorage.cpp MessageChannel.cpp PlaybackDecoder.cpp RemoteInputBackend.cpp
  SinkCalls.cpp main.cpp)
target_link_libraries(engine-host PRIVATE baretake_core baretake_ffmpeg_aac)

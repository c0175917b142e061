# The desktop build: the shipped core and the programs that drive it.
cmake_minimum_required(VERSION 3.24)
project(BaretakeDesktopEngine C CXX)

set(CMAKE_EXPORT_COMPILE_COMMANDS ON)
set(CMAKE_RUNTIME_OUTPUT_DIRECTORY "${CMAKE_BINARY_DIR}")

add_subdirectory(../../modules/audio-engine/cpp core)
target_compile_options(baretake_core PUBLIC -Wall -Wextra -Wpedantic -Wshadow)

add_library(baretake_ffmpeg_aac STATIC aac/FfmpegAacCodec.cpp aac/FfmpegProcess.cpp)
target_include_directories(baretake_ffmpeg_aac PUBLIC "${CMAKE_CURRENT_LIST_DIR}")
target_link_libraries(baretake_ffmpeg_aac PUBLIC baretake_core)

file(GLOB cli_sources CONFIGURE_DEPENDS cli/*.cpp)
add_executable(engine-cli ${cli_sources})
target_link_libraries(engine-cli PRIVATE baretake_ffmpeg_aac)

add_executable(kill-at-write killAtWrite.cpp)
target_link_libraries(kill-at-write PRIVATE baretake_ffmpeg_aac)

add_subdirectory(host)

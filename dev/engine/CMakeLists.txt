# The desktop build: the shipped core and the programs that drive it.
cmake_minimum_required(VERSION 3.24)
project(BaretakeDesktopEngine C CXX)

set(CMAKE_EXPORT_COMPILE_COMMANDS ON)
set(CMAKE_RUNTIME_OUTPUT_DIRECTORY "${CMAKE_BINARY_DIR}")

add_subdirectory(../../modules/audio-engine/cpp core)
target_compile_options(baretake_core PUBLIC -Wall -Wextra -Wpedantic -Wshadow)

# Builds the Android JNI library for a desktop JVM. scripts/checkJni.ts runs it.
cmake_minimum_required(VERSION 3.24)
project(BaretakeJniTest C CXX)

set(CMAKE_EXPORT_COMPILE_COMMANDS ON)
set(CMAKE_LIBRARY_OUTPUT_DIRECTORY "${CMAKE_BINARY_DIR}")
find_package(JNI REQUIRED COMPONENTS JVM)

set(jni_directory ../../modules/audio-engine/android/src/main/cpp)
add_subdirectory(${jni_directory} jni)
target_compile_options(baretake_jni PUBLIC -Wall -Wextra -Wpedantic -Wshadow)
target_link_libraries(baretake_jni PUBLIC JNI::JNI)

# A second library that calls the core in the first, as the app's TurboModule does.
add_library(engine_client SHARED EngineClient.cpp)
target_include_directories(engine_client PRIVATE ${jni_directory})
target_link_libraries(engine_client PRIVATE baretake_jni)

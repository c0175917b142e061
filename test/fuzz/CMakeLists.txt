# One libFuzzer program for each file in targets/. Requires clang.
cmake_minimum_required(VERSION 3.24)
project(BaretakeFuzz C CXX)

set(CMAKE_EXPORT_COMPILE_COMMANDS ON)

# Declared before the options below, because instrumenting it would only slow every run.
add_library(header_mutator OBJECT support/HeaderMutator.cpp)
target_compile_features(header_mutator PRIVATE cxx_std_20)
target_compile_options(header_mutator PRIVATE -O2 -fPIE)

add_compile_options(-O1 -gline-tables-only -fsanitize=fuzzer-no-link,address,undefined
  -fno-sanitize-recover=all)
add_compile_definitions(_GLIBCXX_ASSERTIONS)

add_subdirectory(../../modules/audio-engine/cpp core)

# Instrumented code compiles slowly, so leave out what no target reaches.
get_target_property(core_sources baretake_core SOURCES)
list(FILTER core_sources EXCLUDE REGEX "cpp/(api/|capture/|jobs/|dsp/Resampler)")
set_target_properties(baretake_core PROPERTIES SOURCES "${core_sources}")

file(GLOB target_sources CONFIGURE_DEPENDS targets/*.cpp)
foreach(source IN LISTS target_sources)
  cmake_path(GET source STEM name)
  add_executable(${name} ${source})
  target_include_directories(${name} PRIVATE "${CMAKE_CURRENT_LIST_DIR}")
  target_link_libraries(${name} PRIVATE baretake_core header_mutator)
  target_link_options(${name} PRIVATE -fsanitize=fuzzer,address,undefined)
endforeach()

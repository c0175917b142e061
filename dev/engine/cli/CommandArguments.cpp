#include "cli/CommandArguments.h"

#include <algorithm>
#include <charconv>

#include "common/EngineError.h"

namespace baretake {
namespace {

[[noreturn]] void throwInvalidArgument(const std::string& message) {
  throw EngineError(ErrorCode::invalidArgument, message);
}

template <typename Integer>
Integer parseInteger(const std::string& name, const std::string& text) {
  Integer value = 0;
  const char* end = text.data() + text.size();
  const auto result = std::from_chars(text.data(), end, value);
  if (result.ec != std::errc() || result.ptr != end) {
    throwInvalidArgument(name + " expects an integer, received \"" + text + "\"");
  }
  return value;
}

}  // namespace

CommandArguments::CommandArguments(std::span<const std::string> words, size_t pathCount,
                                   const std::vector<std::string>& optionNames) {
  for (size_t index = 0; index < words.size(); ++index) {
    const std::string& word = words[index];
    if (!word.starts_with("--")) {
      paths_.push_back(word);
      continue;
    }
    if (std::find(optionNames.begin(), optionNames.end(), word) == optionNames.end()) {
      throwInvalidArgument("unknown option " + word);
    }
    if (++index == words.size()) throwInvalidArgument(word + " expects a value");
    if (!options_.emplace(word, words[index]).second) throwInvalidArgument(word + " is repeated");
  }
  if (paths_.size() != pathCount) {
    throwInvalidArgument("expected " + std::to_string(pathCount) + " file path(s), received " +
                         std::to_string(paths_.size()));
  }
}

const std::string& CommandArguments::getRequiredText(const std::string& name) const {
  if (!options_.contains(name)) throwInvalidArgument(name + " is required");
  return options_.at(name);
}

int CommandArguments::getRequiredInt(const std::string& name) const {
  return parseInteger<int>(name, getRequiredText(name));
}

std::optional<int> CommandArguments::findInt(const std::string& name) const {
  if (!options_.contains(name)) return std::nullopt;
  return getRequiredInt(name);
}

std::optional<int64_t> CommandArguments::findInt64(const std::string& name) const {
  if (!options_.contains(name)) return std::nullopt;
  return parseInteger<int64_t>(name, options_.at(name));
}

}  // namespace baretake

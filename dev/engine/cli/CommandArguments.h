#pragma once

#include <cstdint>
#include <map>
#include <optional>
#include <span>
#include <string>
#include <vector>

namespace baretake {

// The paths and "--name value" options of one subcommand. Every failure throws invalidArgument.
class CommandArguments {
 public:
  CommandArguments(std::span<const std::string> words, size_t pathCount,
                   const std::vector<std::string>& optionNames);

  [[nodiscard]] const std::string& getPath(size_t index) const { return paths_.at(index); }
  [[nodiscard]] const std::string& getRequiredText(const std::string& name) const;
  [[nodiscard]] int getRequiredInt(const std::string& name) const;
  [[nodiscard]] std::optional<int> findInt(const std::string& name) const;
  [[nodiscard]] std::optional<int64_t> findInt64(const std::string& name) const;

 private:
  std::vector<std::string> paths_;
  std::map<std::string, std::string> options_;
};

}  // namespace baretake

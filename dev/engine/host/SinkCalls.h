#pragma once

#include "MessageChannel.h"
#include "capture/InputBackend.h"

namespace baretake {

// Calls the InputSink method that the message's "method" member names.
void applySinkCall(InputSink& sink, const Message& message);

}  // namespace baretake

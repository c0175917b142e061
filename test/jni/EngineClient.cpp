// The native method of EngineClient.kt, which sends commands in place of the TurboModule.
#include <jni.h>

#include <future>
#include <memory>
#include <string>
#include <utility>

#include "JavaObject.h"
#include "api/Engine.h"

namespace baretake {
namespace {

Value readValue(JNIEnv* env, jobject javaValue);

// Keys and values alternate in `entries`.
Value::Object readMembers(JNIEnv* env, jobjectArray entries) {
  Value::Object members;
  for (jsize index = 0; index < env->GetArrayLength(entries); index += 2) {
    auto key = static_cast<jstring>(env->GetObjectArrayElement(entries, index));
    jobject value = env->GetObjectArrayElement(entries, index + 1);
    members.push_back({readString(env, key), readValue(env, value)});
  }
  return members;
}

Value readValue(JNIEnv* env, jobject javaValue) {
  if (javaValue == nullptr) return {};
  const JniScope scope;
  const JavaObject object(env, javaValue, ErrorCode::invalidArgument);
  const auto hasClass = [&](const char* name) {
    return env->IsInstanceOf(javaValue, env->FindClass(name));
  };
  if (hasClass("java/lang/String")) return readString(env, static_cast<jstring>(javaValue));
  if (hasClass("java/lang/Integer")) return object.callIntMethod(env, {"intValue", "()I"});
  if (hasClass("java/lang/Boolean")) return object.callBooleanMethod(env, {"booleanValue", "()Z"});
  if (!hasClass("java/util/List")) return readMembers(env, static_cast<jobjectArray>(javaValue));

  Value::Array items;
  for (int index = 0; index < object.callIntMethod(env, {"size", "()I"}); ++index) {
    jobject item = object.callObjectMethod(env, {"get", "(I)Ljava/lang/Object;"}, index);
    items.push_back(readValue(env, item));
  }
  return items;
}

}  // namespace

extern "C" JNIEXPORT jstring JNICALL Java_app_baretake_audio_test_EngineClient_executeNativeCommand(
    JNIEnv* env, jobject /*client*/, jstring command, jobjectArray parameters) {
  jstring replyJson = nullptr;
  runNativeMethod(env, [&] {
    const auto reply = std::make_shared<std::promise<std::string>>();
    std::future<std::string> pendingReply = reply->get_future();
    getSharedEngine().executeCommand(
        readString(env, command), readValue(env, parameters),
        [reply](std::string json) { reply->set_value(std::move(json)); });
    replyJson = createString(env, pendingReply.get());
  });
  return replyJson;
}

}  // namespace baretake

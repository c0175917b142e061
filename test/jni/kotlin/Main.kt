package app.baretake.audio.test

import app.baretake.audio.jni.NativeEngine
import java.io.File
import kotlin.io.path.createTempDirectory
import kotlin.system.exitProcess

private const val WAIT_TIMEOUT_MS = 30_000

private var failureCount = 0

fun main() {
    NativeEngine.installEngine(FakeInputBackend, FakeAacCodec)
    runCaptureTests()
    runSinkTests()
    runAacTests()
    runRecordingsDirectoryTests()
    exitProcess(if (failureCount == 0) 0 else 1)
}

/** Runs [body] with an empty directory, then returns the engine and the fakes to their start. */
fun runTest(title: String, body: (directory: File) -> Unit) {
    val directory = createTempDirectory("baretake-jni").toFile()
    try {
        body(directory)
        println("PASS $title")
    } catch (error: Throwable) {
        failureCount += 1
        println("FAIL $title\n${error.stackTraceToString().take(2000)}")
    }
    EngineClient.executeCommand("stopTake")
    EngineClient.executeCommand("closeAllInputs")
    waitUntil { FakeInputBackend.streams.all { it.isClosed } }
    FakeInputBackend.resetState()
    FakeAacCodec.resetState()
    directory.deleteRecursively()
}

fun waitUntil(condition: () -> Boolean) {
    val deadlineMs = System.currentTimeMillis() + WAIT_TIMEOUT_MS
    while (!condition()) {
        check(System.currentTimeMillis() < deadlineMs) { "Timed out after $WAIT_TIMEOUT_MS ms" }
        Thread.sleep(5)
    }
}

/** Returns the JSON of the stopped take's snapshot. */
fun recordTake(file: File, format: Parameters, samples: FloatArray): String {
    requireResult(startTake(file, format))
    FakeInputBackend.streams.last().pushSamples(samples)
    return stopTake()
}

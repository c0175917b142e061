package app.baretake.audio.test

import app.baretake.audio.jni.InterruptionReason
import java.io.File
import java.nio.ByteBuffer

private fun startTakeStream(directory: File): FakeInputStream {
    requireResult(startTake(File(directory, "take.flac")))
    return FakeInputBackend.streams.last()
}

private fun waitForReopenedStream(): FakeInputStream {
    waitUntil { FakeInputBackend.streams.size >= 2 }
    return FakeInputBackend.streams[1]
}

fun runSinkTests() {
    for (reason in InterruptionReason.entries) {
        runTest("$reason interrupts a take with that reason") { directory ->
            startTakeStream(directory).sink.reportInterruption(reason)
            waitUntil { "\"state\":\"interrupted\"" in getActiveTake() }
            assertContains(getActiveTake(), "\"reason\":\"${reason.name.lowercase()}\"")
        }
    }

    runTest("dropped frames are journalled as a gap of their duration") { directory ->
        val stream = startTakeStream(directory)
        stream.pushSamples(createNoise(2_000))
        stream.sink.reportDroppedFrames(SAMPLE_RATE_HZ / 4L)
        stream.pushSamples(createNoise(2_000))
        assertContains(stopTake(), "\"durationMs\":250")
    }

    runTest("frames are discarded while the route is unconfirmed") { directory ->
        val stream = startTakeStream(directory)
        stream.sink.reportRouteUnconfirmed()
        stream.pushSamples(createNoise(sampleCount = 2 * 700))
        stream.sink.reportRoute(BUILT_IN_ROUTE)
        stream.pushSamples(createNoise(sampleCount = 2 * 300))
        assertEquals(300, readIntField(stopTake(), "frameCount"))
    }

    runTest("a stopped stream is reopened on the same port") { directory ->
        startTakeStream(directory).sink.reportStreamStopped("AudioRecord.read returned -6")
        assertEquals(BUILT_IN_ROUTE.portId, waitForReopenedStream().request.portId)
    }

    runTest("a stopped stream of a disconnected port is reopened on the default") { directory ->
        val stream = startTakeStream(directory)
        FakeInputBackend.connectedPortId = "16"
        stream.sink.reportStreamStopped("AudioRecord.read returned -6")
        assertEquals("", waitForReopenedStream().request.portId)
    }

    runTest("the sink of a closed stream ignores late callbacks") { directory ->
        requireResult(openInput())
        val closedStream = FakeInputBackend.streams.last()
        requireResult(EngineClient.executeCommand("closeAllInputs"))
        startTakeStream(directory)
        closedStream.sink.reportRoute(BUILT_IN_ROUTE)
        closedStream.pushSamples(createNoise(2_000))
        assertEquals(0, readIntField(stopTake(), "frameCount"))
    }

    runTest("a frame count larger than the buffer is rejected") { directory ->
        val sink = startTakeStream(directory).sink
        assertFailsWith<IllegalStateException> {
            sink.pushInterleaved(ByteBuffer.allocateDirect(8), 2, 2, SAMPLE_RATE_HZ)
        }
    }
}

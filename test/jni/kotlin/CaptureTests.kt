package app.baretake.audio.test

import app.baretake.audio.jni.InputRequest
import app.baretake.audio.jni.NativeEngine
import java.io.File

fun runCaptureTests() {
    for ((container, extension) in mapOf("wav" to "wav", "flac" to "flac", "alac" to "m4a")) {
        runTest("a 24-bit stereo $container take decodes bit for bit in ffmpeg") { directory ->
            val file = File(directory, "take.$extension")
            val samples = createNoise(sampleCount = 2 * 50_001)
            recordTake(file, createFormat(container), samples)
            assertContentEquals(samples, decodeWithFfmpeg(file))
        }
    }

    runTest("the backend receives every field of the request") {
        requireResult(openInput(channels = 1))
        val expected = InputRequest("15", SAMPLE_RATE_HZ, channels = 1, unprocessed = true)
        assertEquals(expected, FakeInputBackend.streams.first().request)
    }

    runTest("the core receives every field of the route") {
        val routeJson = openInput().substringAfter("\"route\":{").substringBefore("}")
        val expectedFields = setOf(
            "portId:15", "portKind:builtIn", "portName:Phone", "portPosition:back",
            "sampleRateHz:48000", "channels:2", "hardwareSampleRateHz:96000", "hardwareChannels:1",
            "systemMode:unprocessed", "supportsUnprocessed:true", "polarPattern:null",
            "gainControl:false", "noiseSuppression:true", "echoCancellation:null",
            "otherEffects:false",
        )
        assertEquals(expectedFields, routeJson.replace("\"", "").split(",").toSet())
    }

    runTest("an unreported number or string in a route stays null") {
        FakeInputBackend.route = BUILT_IN_ROUTE.copy(hardwareChannels = null, systemMode = null)
        val reply = openInput()
        assertContains(reply, "\"hardwareChannels\":null")
        assertContains(reply, "\"systemMode\":null")
    }

    runTest("a port name keeps its accents and emoji") {
        FakeInputBackend.route = BUILT_IN_ROUTE.copy(portName = "Écouteurs 🎧")
        assertContains(openInput(), "\"portName\":\"Écouteurs 🎧\"")
    }

    runTest("a SecurityException from the backend is reported as denied") {
        FakeInputBackend.openFailure = SecurityException("RECORD_AUDIO is not granted")
        assertContains(openInput(), "\"code\":\"denied\"")
    }

    runTest("another exception is reported as inputUnavailable, with its message") {
        FakeInputBackend.openFailure = UnsupportedOperationException("Cannot create AudioRecord")
        val reply = openInput()
        assertContains(reply, "\"code\":\"inputUnavailable\"")
        assertContains(reply, "Cannot create AudioRecord")
    }

    runTest("a stream is told of the start and the end of its take") { directory ->
        recordTake(File(directory, "take.flac"), createFormat("flac"), createNoise(2_000))
        val stream = FakeInputBackend.streams.last()
        waitUntil { stream.isClosed }
        assertEquals(listOf(true, false), stream.takeActiveCalls)
    }

    runTest("installing the engine again keeps the active take") { directory ->
        requireResult(startTake(File(directory, "take.flac")))
        NativeEngine.installEngine(FakeInputBackend, FakeAacCodec)
        assertContains(getActiveTake(), "\"state\":\"recording\"")
    }
}

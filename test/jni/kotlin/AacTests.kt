package app.baretake.audio.test

import java.io.File
import java.io.IOException

private const val FRAME_COUNT = 40_001
private const val MIN_SNR_DB = 18.0

private val STEREO_FORMAT = createFormat("aac", channels = 2, bitrateKbps = 192)
private val STEREO_SWEEP = createSweep(FRAME_COUNT, channels = 2)

private fun assertAligned(snrDb: Double) {
    check(snrDb > MIN_SNR_DB) { "SNR is $snrDb dB, expected more than $MIN_SNR_DB dB" }
}

private fun convertToWav(source: File): File {
    val destination = source.resolveSibling("export.wav")
    val parameters = mapOf(
        "jobId" to "export",
        "sourcePath" to source.path,
        "destinationPath" to destination.path,
        "format" to createFormat("wav"),
        "fromFrame" to 0,
        "toFrame" to FRAME_COUNT,
        "tags" to FILE_TAGS,
    )
    requireResult(EngineClient.executeCommand("convertFile", parameters))
    return destination
}

private fun recordStereoSweep(directory: File): File {
    val file = File(directory, "take.m4a")
    recordTake(file, STEREO_FORMAT, STEREO_SWEEP)
    return file
}

fun runAacTests() {
    for ((bitrateKbps, primingFrameCount) in PRIMING_FRAME_COUNT_BY_KBPS) {
        runTest("$primingFrameCount frames of AAC priming do not shift a take") { directory ->
            val file = File(directory, "take.m4a")
            val sweep = createSweep(FRAME_COUNT, channels = 1)
            recordTake(file, createFormat("aac", channels = 1, bitrateKbps), sweep)
            assertAligned(measureSnrDb(sweep, decodeWithFfmpeg(file)))
        }
    }

    runTest("an AAC take keeps the last frames, which the encoder delays") { directory ->
        val decoded = decodeWithFfmpeg(recordStereoSweep(directory))
        val lastIndices = STEREO_SWEEP.size - 2_000..STEREO_SWEEP.lastIndex
        assertAligned(measureSnrDb(STEREO_SWEEP, decoded, lastIndices))
    }

    runTest("an AAC take exports to WAV with its exact length and timing") { directory ->
        val exported = decodeWithFfmpeg(convertToWav(recordStereoSweep(directory)))
        assertEquals(STEREO_SWEEP.size, exported.size)
        assertAligned(measureSnrDb(STEREO_SWEEP, exported))
    }

    runTest("every codec session is closed after a take and an export") { directory ->
        convertToWav(recordStereoSweep(directory))
        assertEquals(0, FakeAacCodec.openSessionCount.get())
    }

    runTest("mono AAC at 320 kbps resolves to 256 kbps") {
        val format = createFormat("aac", channels = 1, bitrateKbps = 320)
        val reply = EngineClient.executeCommand("resolveFormat", format)
        assertEquals(256, readIntField(reply, "bitrateKbps"))
    }

    runTest("a take in a resolved format does not wait for the priming measurement") { directory ->
        val unmeasuredFormat = createFormat("aac", bitrateKbps = 160)
        requireResult(EngineClient.executeCommand("resolveFormat", unmeasuredFormat))
        FakeAacCodec.createdSessionCount.set(0)
        requireResult(startTake(File(directory, "take.m4a"), unmeasuredFormat))
        assertEquals(1, FakeAacCodec.createdSessionCount.get())
    }

    runTest("an exception from the codec is reported as codecFailed") { directory ->
        FakeAacCodec.encoderFailure = IOException("Failed to allocate the encoder")
        val reply = startTake(File(directory, "take.m4a"), STEREO_FORMAT)
        assertContains(reply, "\"code\":\"codecFailed\"")
    }

    runTest("a take does not start when the priming cannot be measured") { directory ->
        FakeAacCodec.isDecoderSilent = true
        val unmeasuredFormat = createFormat("aac", bitrateKbps = 96)
        val reply = startTake(File(directory, "take.m4a"), unmeasuredFormat)
        assertContains(reply, "Cannot measure AAC priming")
    }
}

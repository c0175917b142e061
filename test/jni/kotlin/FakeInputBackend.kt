package app.baretake.audio.test

import app.baretake.audio.jni.InputBackend
import app.baretake.audio.jni.InputRequest
import app.baretake.audio.jni.InputRoute
import app.baretake.audio.jni.InputSink
import app.baretake.audio.jni.InputStream
import java.nio.ByteBuffer
import java.nio.ByteOrder
import java.util.concurrent.CopyOnWriteArrayList

private const val FRAMES_PER_BUFFER = 960

internal val BUILT_IN_ROUTE = InputRoute(
    portId = "15",
    portKind = "builtIn",
    portName = "Phone",
    portPosition = "back",
    sampleRateHz = SAMPLE_RATE_HZ,
    channels = 2,
    hardwareSampleRateHz = 96_000,
    hardwareChannels = 1,
    systemMode = "unprocessed",
    supportsUnprocessed = true,
    gainControl = false,
    noiseSuppression = true,
    echoCancellation = null,
    otherEffects = false,
)

/** Stands in for AudioRecordBackend. */
internal object FakeInputBackend : InputBackend {
    val streams = CopyOnWriteArrayList<FakeInputStream>()

    @Volatile var route = BUILT_IN_ROUTE

    @Volatile var openFailure: Exception? = null

    @Volatile var connectedPortId = BUILT_IN_ROUTE.portId

    fun resetState() {
        streams.clear()
        route = BUILT_IN_ROUTE
        openFailure = null
        connectedPortId = BUILT_IN_ROUTE.portId
    }

    override fun openStream(request: InputRequest, sink: InputSink): InputStream {
        openFailure?.let { throw it }
        sink.reportRoute(route.copy(channels = request.channels))
        return FakeInputStream(request, sink).also { streams.add(it) }
    }

    override fun isPortConnected(portId: String): Boolean = portId == connectedPortId
}

internal class FakeInputStream(val request: InputRequest, val sink: InputSink) : InputStream {
    val takeActiveCalls = CopyOnWriteArrayList<Boolean>()

    @Volatile var isClosed = false

    override fun setTakeActive(isActive: Boolean) {
        takeActiveCalls.add(isActive)
    }

    override fun close() {
        isClosed = true
    }

    /** Reuses one direct buffer, as CaptureThread does. */
    fun pushSamples(samples: FloatArray) {
        val channels = request.channels
        val bufferSampleCount = FRAMES_PER_BUFFER * channels
        val buffer = ByteBuffer.allocateDirect(bufferSampleCount * Float.SIZE_BYTES)
        buffer.order(ByteOrder.nativeOrder())
        for (offset in samples.indices step bufferSampleCount) {
            val sampleCount = minOf(bufferSampleCount, samples.size - offset)
            buffer.asFloatBuffer().put(samples, offset, sampleCount)
            sink.pushInterleaved(buffer, sampleCount / channels, channels, request.sampleRateHz)
        }
    }
}

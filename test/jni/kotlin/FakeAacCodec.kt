package app.baretake.audio.test

import app.baretake.audio.jni.AAC_FRAMES_PER_PACKET
import app.baretake.audio.jni.AacCodec
import app.baretake.audio.jni.CodecSession
import java.nio.ByteBuffer
import java.util.concurrent.atomic.AtomicInteger

private const val FFMPEG_PRIMING_FRAME_COUNT = 1024
private const val ADTS_HEADER_SIZE = 7

/** Priming differs by bitrate here, so that one process can test several encoder delays. */
val PRIMING_FRAME_COUNT_BY_KBPS = mapOf(64 to 1600, 128 to 1024, 192 to 2048, 256 to 2113)

/** Stands in for MediaCodecAac with ffmpeg. Like MediaCodec, it does not report its priming. */
internal object FakeAacCodec : AacCodec {
    val createdSessionCount = AtomicInteger()
    val openSessionCount = AtomicInteger()

    @Volatile var encoderFailure: Exception? = null

    @Volatile var isDecoderSilent = false

    fun resetState() {
        encoderFailure = null
        isDecoderSilent = false
    }

    override fun getMaxBitrateKbps(): Int = 510

    override fun createEncoder(sampleRateHz: Int, channels: Int, bitrateKbps: Int): CodecSession {
        encoderFailure?.let { throw it }
        val primingFrameCount =
            PRIMING_FRAME_COUNT_BY_KBPS[bitrateKbps] ?: FFMPEG_PRIMING_FRAME_COUNT
        val addedFrameCount = primingFrameCount - FFMPEG_PRIMING_FRAME_COUNT
        val leadingSilence = ByteArray(addedFrameCount * channels * Short.SIZE_BYTES)
        val inputOptions = "-f s16le -ar $sampleRateHz -ac $channels"
        val arguments = "$inputOptions -i - -b:a ${bitrateKbps}k -f adts -"
        return FakeCodecSession { blocks ->
            val pcm = blocks.fold(leadingSilence, ByteArray::plus)
            // One packet for each block: the delayed frames are lost at the end of the stream.
            splitAdtsStream(runFfmpeg(arguments.split(" "), pcm)).take(blocks.size)
        }
    }

    override fun createDecoder(
        sampleRateHz: Int,
        channels: Int,
        audioSpecificConfig: ByteArray,
    ): CodecSession = FakeCodecSession { packets ->
        val frames = packets.map { createAdtsHeader(audioSpecificConfig, it.size) + it }
        val pcm = runFfmpeg("-f aac -i - -f s16le -".split(" "), frames.reduce(ByteArray::plus))
        if (isDecoderSilent) pcm.fill(0)
        val blockSize = AAC_FRAMES_PER_PACKET * channels * Short.SIZE_BYTES
        pcm.asList().chunked(blockSize) { it.toByteArray() }
    }
}

/** Returns output late and in bursts, by transcoding all of the input so far. */
private class FakeCodecSession(private val transcode: (List<ByteArray>) -> List<ByteArray>) :
    CodecSession {
    private val inputs = mutableListOf<ByteArray>()
    private var returnedCount = 0

    init {
        FakeAacCodec.createdSessionCount.incrementAndGet()
        FakeAacCodec.openSessionCount.incrementAndGet()
    }

    override fun processBuffer(input: ByteArray): Array<ByteArray> {
        inputs.add(input)
        return if (inputs.size % BURST_SIZE == 0) takeOutputs(LAG_BUFFER_COUNT) else emptyArray()
    }

    override fun finishStream(): Array<ByteArray> = takeOutputs(withheldCount = 0)

    override fun close() {
        FakeAacCodec.openSessionCount.decrementAndGet()
    }

    private fun takeOutputs(withheldCount: Int): Array<ByteArray> {
        val outputs = transcode(inputs).dropLast(withheldCount).drop(returnedCount)
        returnedCount += outputs.size
        return outputs.toTypedArray()
    }

    companion object {
        private const val BURST_SIZE = 30
        private const val LAG_BUFFER_COUNT = 4
    }
}

private fun splitAdtsStream(stream: ByteArray): List<ByteArray> {
    val packets = mutableListOf<ByteArray>()
    var offset = 0
    while (offset < stream.size) {
        val frameSize = (ByteBuffer.wrap(stream).getInt(offset + 3) shr 13) and 0x1FFF
        packets.add(stream.copyOfRange(offset + ADTS_HEADER_SIZE, offset + frameSize))
        offset += frameSize
    }
    return packets
}

private fun createAdtsHeader(audioSpecificConfig: ByteArray, packetSize: Int): ByteArray {
    val config = ByteBuffer.wrap(audioSpecificConfig).getShort().toLong()
    val profile = (config shr 11) - 1
    val frequencyIndex = (config shr 7) and 0xF
    val channels = (config shr 3) and 0xF
    val frameSize = ADTS_HEADER_SIZE + packetSize.toLong()
    val formatBits = (profile shl 38) or (frequencyIndex shl 34) or (channels shl 30)
    val header = (0xFFF1L shl 40) or formatBits or (frameSize shl 13) or 0x1FFC
    return ByteBuffer.allocate(Long.SIZE_BYTES).putLong(header).array().copyOfRange(1, 8)
}

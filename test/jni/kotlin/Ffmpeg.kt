package app.baretake.audio.test

import java.io.File
import java.nio.ByteBuffer
import java.nio.ByteOrder
import kotlin.concurrent.thread

fun runFfmpeg(arguments: List<String>, input: ByteArray = ByteArray(0)): ByteArray {
    val process = ProcessBuilder(listOf("ffmpeg", "-v", "error") + arguments)
        .redirectError(ProcessBuilder.Redirect.INHERIT)
        .start()
    thread { process.outputStream.use { it.write(input) } }
    val output = process.inputStream.readBytes()
    check(process.waitFor() == 0) { "ffmpeg failed with arguments $arguments" }
    return output
}

fun decodeWithFfmpeg(file: File): FloatArray {
    val bytes = runFfmpeg(listOf("-i", file.path, "-f", "f32le", "-"))
    val samples = FloatArray(bytes.size / Float.SIZE_BYTES)
    ByteBuffer.wrap(bytes).order(ByteOrder.LITTLE_ENDIAN).asFloatBuffer().get(samples)
    return samples
}

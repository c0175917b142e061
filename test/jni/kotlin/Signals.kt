package app.baretake.audio.test

import kotlin.math.PI
import kotlin.math.log10
import kotlin.math.pow
import kotlin.math.sin
import kotlin.random.Random

private const val FULL_SCALE_24_BIT = 1 shl 23

/** Seeded full-scale noise whose samples are exact at 24 bits. */
fun createNoise(sampleCount: Int): FloatArray {
    val random = Random(seed = 1)
    return FloatArray(sampleCount) {
        random.nextInt(-FULL_SCALE_24_BIT, FULL_SCALE_24_BIT).toFloat() / FULL_SCALE_24_BIT
    }
}

/** A sweep from 2 kHz, distinct in each channel. A one-frame shift lowers its SNR to 12 dB. */
fun createSweep(frameCount: Int, channels: Int): FloatArray = FloatArray(frameCount * channels) {
    val seconds = (it / channels).toDouble() / SAMPLE_RATE_HZ
    val startHz = 2_000 + 500 * (it % channels)
    (0.4 * sin(2 * PI * (startHz + 200 * seconds) * seconds)).toFloat()
}

fun measureSnrDb(
    expected: FloatArray,
    actual: FloatArray,
    indices: IntRange = expected.indices,
): Double {
    val signalEnergy = indices.sumOf { expected[it].toDouble().pow(2) }
    val errorEnergy = indices.sumOf { (expected[it] - actual[it]).toDouble().pow(2) }
    return 10 * log10(signalEnergy / errorEnergy)
}

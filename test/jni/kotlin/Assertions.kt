package app.baretake.audio.test

import java.util.Arrays

// kotlinc alone puts no test library on the classpath.

fun <Value> assertEquals(expected: Value, actual: Value) {
    check(expected == actual) { "Expected $expected, got $actual" }
}

fun assertContains(text: String, expected: String) {
    check(expected in text) { "Expected $expected in $text" }
}

fun assertContentEquals(expected: FloatArray, actual: FloatArray) {
    val index = Arrays.mismatch(expected, actual)
    check(index < 0) { "Arrays of sizes ${expected.size} and ${actual.size} differ at $index" }
}

inline fun <reified Expected : Throwable> assertFailsWith(block: () -> Unit) {
    val error = runCatching(block).exceptionOrNull()
    check(error is Expected) { "Expected ${Expected::class.java.name}, got $error" }
}

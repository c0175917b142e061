package app.baretake.audio.test

import java.io.File

const val SAMPLE_RATE_HZ = 48_000

typealias Parameters = Map<String, Any?>

/** Sends the commands of coreCommands.ts to the shared engine. */
object EngineClient {
    init {
        System.loadLibrary("engine_client")
    }

    private external fun executeNativeCommand(command: String, parameters: Array<Any?>): String

    /** Returns the JSON of the reply, whether it is a result or an error. */
    fun executeCommand(command: String, parameters: Parameters = emptyMap()): String =
        executeNativeCommand(command, flattenEntries(parameters))

    private fun flattenEntries(map: Map<*, *>): Array<Any?> = map.flatMap { (key, value) ->
        listOf(key, if (value is Map<*, *>) flattenEntries(value) else value)
    }.toTypedArray()
}

fun requireResult(replyJson: String): String {
    check(replyJson.startsWith("{\"result\"")) { "The command failed: $replyJson" }
    return replyJson
}

fun readIntField(json: String, name: String): Int =
    json.substringAfter("\"$name\":").takeWhile { it.isDigit() }.toInt()

fun createFormat(container: String, channels: Int = 2, bitrateKbps: Int? = null): Parameters =
    mapOf(
        "container" to container,
        "sampleRateHz" to SAMPLE_RATE_HZ,
        "channels" to channels,
        "bitDepth" to if (bitrateKbps == null) 24 else null,
        "bitrateKbps" to bitrateKbps,
    )

val FILE_TAGS: Parameters = mapOf(
    "takeId" to "0b9c1c5e-4a39-4c0e-9d55-0f3f1c1d2e3a",
    "startedAt" to "2027-01-08T10:00:00+01:00",
    "measurementMode" to true,
    "inputs" to emptyList<Any>(),
    "markers" to emptyList<Any>(),
)

fun openInput(channels: Int = 2): String = EngineClient.executeCommand(
    "openInput",
    mapOf(
        "portId" to BUILT_IN_ROUTE.portId,
        "sampleRateHz" to SAMPLE_RATE_HZ,
        "channels" to channels,
        "unprocessed" to true,
    ),
)

fun startTake(file: File, format: Parameters = createFormat("flac")): String {
    val stream = requireResult(openInput(format["channels"] as Int))
    return EngineClient.executeCommand(
        "startTake",
        mapOf(
            "streamId" to readIntField(stream, "streamId"),
            "audioPath" to file.path,
            "journalPath" to file.resolveSibling(".journal").path,
            "format" to format,
            "monoSourceChannel" to "left",
            "tags" to FILE_TAGS,
        ),
    )
}

fun stopTake(): String = requireResult(EngineClient.executeCommand("stopTake"))

fun getActiveTake(): String = requireResult(EngineClient.executeCommand("getActiveTake"))

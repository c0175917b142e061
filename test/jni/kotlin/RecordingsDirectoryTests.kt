package app.baretake.audio.test

import app.baretake.audio.documents.RecordingsDirectory
import java.io.File
import java.io.FileNotFoundException

/** Each file contains its own name. */
private fun createRecordings(filesDirectory: File, vararg names: String): RecordingsDirectory {
    val recordings = RecordingsDirectory(filesDirectory)
    recordings.root.mkdirs()
    names.forEach { File(recordings.root, it).writeText(it) }
    return recordings
}

private fun RecordingsDirectory.listNames(): List<String> = listFiles().map { it.name }.sorted()

fun runRecordingsDirectoryTests() {
    runTest("the listing omits dot files and subdirectories") { directory ->
        val recordings = createRecordings(directory, "take.flac", ".take.json")
        File(recordings.root, "nested").mkdir()
        assertEquals(listOf("take.flac"), recordings.listNames())
    }

    for (name in listOf(".take.json", "../settings", "nested/../../settings")) {
        runTest("\"$name\" cannot be opened") { directory ->
            val recordings = createRecordings(directory, ".take.json", "../settings")
            File(recordings.root, "nested").mkdir()
            assertFailsWith<FileNotFoundException> { recordings.getFile(name) }
        }

        runTest("a file cannot be renamed to \"$name\"") { directory ->
            val recordings = createRecordings(directory, "take.flac")
            assertFailsWith<IllegalArgumentException> { recordings.renameFile("take.flac", name) }
        }
    }

    runTest("a finished take can be renamed") { directory ->
        val recordings = createRecordings(directory, "take.flac")
        recordings.renameFile("take.flac", "Dawn chorus.flac")
        assertEquals(listOf("Dawn chorus.flac"), recordings.listNames())
    }

    runTest("a rename never overwrites another file") { directory ->
        val recordings = createRecordings(directory, "a.flac", "b.flac")
        assertFailsWith<IllegalStateException> { recordings.renameFile("a.flac", "b.flac") }
        assertEquals("b.flac", recordings.getFile("b.flac").readText())
    }

    runTest("the active take cannot be renamed") { directory ->
        val recordings = createRecordings(directory)
        requireResult(startTake(File(recordings.root, "a.flac")))
        assertFailsWith<IllegalStateException> { recordings.renameFile("a.flac", "b.flac") }
        assertEquals(listOf("a.flac"), recordings.listNames())
    }

    runTest("the active take cannot be deleted") { directory ->
        val recordings = createRecordings(directory)
        requireResult(startTake(File(recordings.root, "take.flac")))
        assertFailsWith<IllegalStateException> { recordings.deleteFile("take.flac") }
        assertEquals(listOf("take.flac"), recordings.listNames())
    }

    runTest("a take can be deleted once it has stopped") { directory ->
        val recordings = createRecordings(directory)
        recordTake(File(recordings.root, "take.flac"), createFormat("flac"), createNoise(2_000))
        recordings.deleteFile("take.flac")
        assertEquals(emptyList(), recordings.listNames())
    }
}

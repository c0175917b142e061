import { writeFileSync } from 'node:fs'
import {
  convertFile,
  recordFile,
  type CliOptions,
} from '../../support/engineCli'
import { decodeWithSox, encodeWithFfmpeg } from '../../support/referenceTools'
import { createTemporaryDirectory } from '../../support/temporaryDirectory'

/** Call at the top level of a test file. Each function that creates a file returns its path. */
export function createM4aFiles() {
  const { createFilePath } = createTemporaryDirectory()
  return {
    createFilePath,

    writeM4a(bytes: Buffer) {
      const path = createFilePath('m4a')
      writeFileSync(path, bytes)
      return path
    },

    async recordM4a(format: CliOptions, samples: Float32Array) {
      const path = createFilePath('m4a')
      await recordFile(path, format, samples)
      return path
    },

    async encodeFfmpegM4a(
      format: CliOptions,
      samples: Float32Array,
      options: string
    ) {
      const path = createFilePath('m4a')
      await encodeWithFfmpeg(path, format, samples, options)
      return path
    },

    async decodeWithEngine(
      path: string,
      range: Pick<CliOptions, 'fromFrame' | 'toFrame'> = {}
    ) {
      const wavPath = createFilePath('wav')
      await convertFile(path, wavPath, { container: 'wav', ...range })
      return decodeWithSox(wavPath)
    },
  }
}

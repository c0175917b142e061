/** Mirrors ErrorCode in modules/audio-engine/cpp/common/EngineError.h. */
export const ENGINE_ERROR_CODES = [
  'denied',
  'inputUnavailable',
  'invalidArgument',
  'invalidState',
  'fileNotFound',
  'fileExists',
  'fileInUse',
  'invalidFile',
  'unsupportedChannels',
  'unsupportedSampleRate',
  'unsupportedBitDepth',
  'unsupportedCodec',
  'storageFull',
  'ioFailed',
  'codecFailed',
  'cancelled',
] as const

export type EngineErrorCode = (typeof ENGINE_ERROR_CODES)[number]

/** The rejection type of AudioEngine, FileStore and AudioPlayer. */
export class EngineError extends Error {
  readonly code: EngineErrorCode

  constructor(code: EngineErrorCode, message: string) {
    super(message)
    this.name = 'EngineError'
    this.code = code
  }
}

export function hasErrorCode(error: unknown, code: EngineErrorCode): boolean {
  return error instanceof EngineError && error.code === code
}

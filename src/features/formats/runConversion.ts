import uuid from 'react-native-uuid'
import {
  MIN_FREE_BYTES,
  type AudioEngine,
  type ConversionRequest,
} from '@/services/AudioEngine'
import { EngineError } from '@/services/EngineError'
import type { AudioFormat } from '@/types/audioFormat'
import { estimateBytesPerSecond } from './estimateBytesPerSecond'

type ConversionJob = Omit<ConversionRequest, 'jobId'> & {
  durationMs: number
  signal: AbortSignal
  onProgress: (progress: number) => void
}

async function checkFreeSpace(
  audioEngine: AudioEngine,
  directory: string,
  format: AudioFormat,
  durationMs: number
): Promise<void> {
  // Noise barely compresses, and an underestimate would stop a running take.
  const isTakeActive = (await audioEngine.getActiveTake()) !== null
  const bytesPerSecond = estimateBytesPerSecond(
    isTakeActive ? { ...format, container: 'wav' } : format
  )
  const requiredBytes =
    Math.ceil((bytesPerSecond * durationMs) / 1000) + MIN_FREE_BYTES
  const freeBytes = await audioEngine.getFreeBytes(directory)
  if (freeBytes < requiredBytes) {
    throw new EngineError(
      'storageFull',
      `conversion needs ${requiredBytes} bytes, and ${freeBytes} are free`
    )
  }
}

function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted)
    throw new EngineError('cancelled', 'conversion was cancelled')
}

/** The job behind trim and export. After a rejection, the caller removes the destination. */
export async function runConversion(
  audioEngine: AudioEngine,
  { durationMs, signal, onProgress, ...request }: ConversionJob
): Promise<void> {
  const directory = request.destinationPath.replace(/\/[^/]*$/, '')
  await checkFreeSpace(audioEngine, directory, request.format, durationMs)
  throwIfAborted(signal)

  const jobId = uuid.v4()
  const cancelJob = () => void audioEngine.cancelConversion(jobId)
  signal.addEventListener('abort', cancelJob)
  const removeProgressListener = audioEngine.addEventListener((event) => {
    if (event.type === 'conversionProgress' && event.jobId === jobId)
      onProgress(event.progress)
  })
  try {
    await audioEngine.convertFile({ ...request, jobId })
    throwIfAborted(signal)
  } finally {
    removeProgressListener()
    signal.removeEventListener('abort', cancelJob)
  }
}

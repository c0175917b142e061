// Runs in the AudioWorklet scope, which TypeScript's DOM library does not describe.
declare class AudioWorkletProcessor {
  readonly port: MessagePort
}
declare function registerProcessor(name: string, processor: unknown): void

const FRAMES_PER_BUFFER = 512

/** Interleaves the input and posts it in buffers of about 10 ms. */
class CaptureProcessor extends AudioWorkletProcessor {
  private samples: number[] = []

  process([planes = []]: Float32Array[][]): boolean {
    const frameCount = planes[0]?.length ?? 0
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      for (const plane of planes) this.samples.push(plane[frameIndex] ?? 0)
      if (this.samples.length === FRAMES_PER_BUFFER * planes.length) {
        this.port.postMessage(Float32Array.from(this.samples))
        this.samples = []
      }
    }
    return true
  }
}

registerProcessor('capture', CaptureProcessor)

export {}

export function getSampleBytes(samples: Float32Array): Uint8Array {
  return new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength)
}

/** Null when the samples are equal. Far quicker than a deep-equality matcher on long arrays. */
export function findMismatch(
  actual: ArrayLike<number>,
  expected: ArrayLike<number>,
  tolerance = 0
): string | null {
  if (actual.length !== expected.length) {
    return `length is ${actual.length}, expected ${expected.length}`
  }
  for (let index = 0; index < actual.length; index++) {
    if (!(Math.abs(actual[index]! - expected[index]!) <= tolerance)) {
      return `sample ${index} is ${actual[index]}, expected ${expected[index]}`
    }
  }
  return null
}

export function subtractSamples(
  minuend: Float32Array,
  subtrahend: Float32Array
): Float32Array {
  return minuend.map((sample, index) => sample - subtrahend[index]!)
}

export function measureRmsDb(samples: Float32Array): number {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0)
  return 10 * Math.log10(energy / samples.length)
}

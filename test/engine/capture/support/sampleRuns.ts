/** A value and how many times in a row it occurs. */
export type Run = [value: number, count: number]

export function listRuns(samples: Float32Array): Run[] {
  const runs: Run[] = []
  for (const sample of samples) {
    const lastRun = runs.at(-1)
    if (lastRun?.[0] === sample) lastRun[1]++
    else runs.push([sample, 1])
  }
  return runs
}

export function expandRuns(runs: Run[]): Float32Array {
  return Float32Array.from(
    runs.flatMap(([value, count]) => Array(count).fill(value))
  )
}

export function interleaveChannels(left: Float32Array, right: Float32Array) {
  return new Float32Array(2 * left.length).map(
    (_, index) => (index % 2 === 0 ? left : right)[Math.floor(index / 2)]
  )
}

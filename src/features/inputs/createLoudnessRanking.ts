import type { ChannelLevel } from '@/types/engineEvent'

/** 3 dB, as a ratio of powers. */
const MIN_POWER_RATIO = 10 ** (3 / 10)

type PowerSum = { total: number; count: number }

function findRoundWinner(sums: Map<string, PowerSum>): string | null {
  const [first, second] = [...sums]
    .map(([inputId, { total, count }]) => ({ inputId, power: total / count }))
    .sort((left, right) => right.power - left.power)
  if (!first || !second) return null
  return first.power > second.power * MIN_POWER_RATIO ? first.inputId : null
}

/**
 * Readings taken in turn cover different intervals, so a mic is the loudest only once it has led
 * two rounds in a row by 3 dB.
 */
export function createLoudnessRanking() {
  const sums = new Map<string, PowerSum>()
  let previousWinnerId: string | null = null

  function addLevels(inputId: string, channels: ChannelLevel[]): void {
    const power = Math.max(...channels.map(({ rms }) => rms ** 2))
    const { total, count } = sums.get(inputId) ?? { total: 0, count: 0 }
    sums.set(inputId, { total: total + power, count: count + 1 })
  }

  /** Returns the id of the loudest input, or null while the rounds disagree. */
  function finishRound(): string | null {
    const winnerId = findRoundWinner(sums)
    const loudestId = winnerId === previousWinnerId ? winnerId : null
    previousWinnerId = winnerId
    sums.clear()
    return loudestId
  }

  return { addLevels, finishRound }
}

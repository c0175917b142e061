import { expect, test } from 'vitest'
import { createLoudnessRanking } from './createLoudnessRanking'

function rankRounds(...rounds) {
  const ranking = createLoudnessRanking()
  return rounds.map((levelsDb) => {
    for (const [inputId, levelDb] of Object.entries(levelsDb)) {
      ranking.addLevels(inputId, [{ peak: 1, rms: 10 ** (levelDb / 20) }])
    }
    return ranking.finishRound()
  })
}

test('a mic is the loudest once it leads two rounds by 3 dB', () => {
  const round = { bottom: -20, back: -23.1 }
  expect(rankRounds(round, round)).toEqual([null, 'bottom'])
})

test('a lead under 3 dB marks no mic', () => {
  const round = { bottom: -20, back: -22.9 }
  expect(rankRounds(round, round)).toEqual([null, null])
})

test('a round with another leader removes the mark', () => {
  const round = { bottom: -20, back: -30 }
  expect(rankRounds(round, round, { bottom: -30, back: -20 }).at(-1)).toBeNull()
})

test('a mic metered alone is not the loudest', () => {
  expect(rankRounds({ bottom: -20 }, { bottom: -20 })).toEqual([null, null])
})

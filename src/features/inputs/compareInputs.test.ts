import { expect, test } from 'vitest'
import { launchStores } from '../../../test/support/launchStores'
import { createScriptedServices } from '../../../test/support/scripted/createScriptedServices'
import { SCRIPTED_PORTS } from '../../../test/support/scripted/scriptedInputs'

const LEVELS = [{ peak: 0.5, rms: 0.25 }]

/** A phone with two mics and two streams, whose comparison ends when the test says so. */
async function openPickerOnTwoStreams() {
  const services = createScriptedServices()
  const { audioEngine } = services
  let finishComparison
  audioEngine.listInputs = async () => ({
    ports: SCRIPTED_PORTS.slice(0, 2),
    maxOpenStreams: 2,
  })
  audioEngine.compareStreams = () =>
    new Promise((resolve) => (finishComparison = resolve))
  const { inputs } = await launchStores(services)
  inputs.addConsumer('picker')
  await expect.poll(() => finishComparison).toBeDefined()

  const { getState } = inputs.comparison
  const listStates = () =>
    Object.values(getState().statuses).map(({ state }) => state)
  const getChannels = (inputId) =>
    getState().getMeter(inputId).getState().channels
  return { audioEngine, finishComparison, listStates, getChannels }
}

test('two streams show no level until their samples have been compared', async () => {
  const { audioEngine, getChannels } = await openPickerOnTwoStreams()
  audioEngine.emitLevels(2, LEVELS)
  expect(getChannels('builtIn:front')).toEqual([])
})

test('two streams with distinct samples are both live', async () => {
  const { finishComparison, listStates } = await openPickerOnTwoStreams()
  finishComparison('distinct')
  await expect.poll(listStates).toEqual(['live', 'live'])
})

test.each(['identical', 'inconclusive'])(
  'after an %s comparison the mics are visited in turn',
  async (result) => {
    const { audioEngine, finishComparison, listStates } =
      await openPickerOnTwoStreams()
    finishComparison(result)
    await expect.poll(listStates).toEqual(['held', 'live'])
    expect(audioEngine.openStreams.size).toBe(1)
  }
)

test('two streams that end up on one mic during the comparison are visited in turn', async () => {
  const { audioEngine, finishComparison, listStates } =
    await openPickerOnTwoStreams()
  audioEngine.emitRouteChange(1, 'front')
  finishComparison('distinct')
  await expect.poll(listStates).toEqual(['held', 'live'])
})

test('a stream that the system moves to another mic stops feeding its row', async () => {
  const { audioEngine, finishComparison, listStates, getChannels } =
    await openPickerOnTwoStreams()
  finishComparison('distinct')
  await expect.poll(listStates).toEqual(['live', 'live'])
  audioEngine.emitRouteChange(2, 'bottom')
  audioEngine.emitLevels(2, LEVELS)
  expect(listStates()).toEqual(['live', 'ignored'])
  expect(getChannels('builtIn:front')).toEqual([])
})

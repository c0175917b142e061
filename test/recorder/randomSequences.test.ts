import { setTimeout as sleep } from 'node:timers/promises'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createInputId } from '@/features/inputs/inputIdentity'
import { judgeTakeInput } from '@/features/inputs/judgeProcessing'
import { getMicGainDb } from '../../dev/phone/sound/renderBlock'
import { INPUT_IDS, launchApp, PHONE_MODELS } from './RecorderApp'

const SEED = 20270108
const SEQUENCE_COUNT = 4
const STEP_COUNT = 25
const MIC_IDS = Object.keys(INPUT_IDS)

// Each mic receives the tone at its own level, so a level identifies its source. The tone is quiet
// enough that automatic gain always adds its maximum.
const TONE_LEVEL_DB = -60
const AUTOMATIC_GAIN_DB = 24
const TOLERANCE_DB = 0.2
const WORLD = {
  sound: 'tone',
  toneLevelDbfs: TONE_LEVEL_DB,
  hasNoiseFloor: false,
}

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...[
      'hasEarbuds',
      'hasHeadset',
      'hasInterface',
      'isLocked',
      'isUnprocessedBottomOnly',
    ].map((field) => ['toggleWorld', field]),
    ...['picker', 'picker', 'recordScreen', 'recordScreen'].map((consumer) => [
      'toggleScreen',
      consumer,
    ]),
    ...MIC_IDS.map((micId) => ['selectMic', micId]),
    ['toggleStereo'],
    ['toggleMode'],
    ['toggleScope'],
    ['toggleTake'],
    ['resetWorld'],
    ['resetWorld']
  ),
  delayMs: fc.constantFrom(0, 0, 10, 100, 800),
})

function createActions(app) {
  const closersByConsumer = new Map()
  const whenIdle = (action) => (parameter) =>
    app.recorder.phase === 'idle' && action(parameter)
  return {
    toggleWorld: (field) =>
      app.phone.updateWorld({ [field]: !app.phone.getState().world[field] }),
    resetWorld: () =>
      app.phone.updateWorld({
        isLocked: false,
        hasEarbuds: false,
        hasHeadset: false,
        hasInterface: false,
      }),
    toggleScreen(consumer) {
      closersByConsumer.get(consumer)?.()
      if (!closersByConsumer.delete(consumer)) {
        closersByConsumer.set(consumer, app.stores.inputs.addConsumer(consumer))
      }
    },
    closeScreens: () =>
      closersByConsumer.forEach((closeScreen) => closeScreen()),
    selectMic: whenIdle((micId) =>
      app.updateSettings({ selectedInputId: INPUT_IDS[micId] })
    ),
    toggleStereo: whenIdle(() =>
      app.updateSettings({
        preferStereo: !app.stores.settings.getState().settings.preferStereo,
      })
    ),
    toggleMode: whenIdle(() =>
      app.takeInput.setMeasurementMode(!app.takeInput.measurementMode)
    ),
    toggleScope: () =>
      app.comparison.setScope(
        app.comparison.scope === 'all' ? 'selected' : 'all'
      ),
    toggleTake: () =>
      app.recorder.phase === 'idle'
        ? app.recorder.startTake()
        : app.recorder.stopTake(),
  }
}

/** Checks each level as it reaches a meter, and each stream as it is opened. */
function watchInvariants(app) {
  const report = { levelCount: 0, violations: [] }

  function watchMeter(meter, getLabel) {
    const { addLevels } = meter.getState()
    function checkAndAddLevels(levels) {
      const { inputId, isConfirmed } = getLabel()
      const micId = MIC_IDS.find((id) => INPUT_IDS[id] === inputId)
      const gainDb =
        20 * Math.log10(levels[0].peak) -
        TONE_LEVEL_DB -
        getMicGainDb(micId, 'bottom')
      const allowedGainsDb = isConfirmed ? [0] : [0, AUTOMATIC_GAIN_DB]
      if (
        !allowedGainsDb.some(
          (allowedDb) => Math.abs(gainDb - allowedDb) < TOLERANCE_DB
        )
      ) {
        report.violations.push({ micId, gainDb, isConfirmed })
      }
      report.levelCount++
      addLevels(levels)
    }
    meter.setState({ addLevels: checkAndAddLevels })
  }

  for (const inputId of Object.values(INPUT_IDS)) {
    watchMeter(app.comparison.getMeter(inputId), () => ({
      inputId,
      isConfirmed: false,
    }))
  }
  watchMeter(app.takeInput.meter, () => ({
    inputId: createInputId(app.takeInput.input.route),
    isConfirmed: judgeTakeInput(app.takeInput.input).status === 'confirmed',
  }))

  const { audioEngine } = app.stores.services
  const { openInput } = audioEngine
  audioEngine.openInput = (request) =>
    openInput(request).catch((error) => {
      if (error.message.includes('maxOpenStreams'))
        report.violations.push(error.message)
      throw error
    })
  return report
}

test.each(PHONE_MODELS)(
  'on the %s phone, random use shows no wrong level, confirms no gain and leaves no input open',
  { timeout: 180_000 },
  async (phoneModel) => {
    let levelCount = 0
    const screenArbitrary = fc.constantFrom('picker', 'recordScreen')
    const stepsArbitrary = fc.array(stepArbitrary, {
      minLength: STEP_COUNT,
      maxLength: STEP_COUNT,
    })
    const property = fc.asyncProperty(
      screenArbitrary,
      stepsArbitrary,
      async (firstScreen, steps) => {
        const app = await launchApp(
          { ...WORLD, phoneModel },
          { measurementModeDefault: true }
        )
        const report = watchInvariants(app)
        const actions = createActions(app)
        actions.toggleScreen(firstScreen)
        for (const {
          action: [name, parameter],
          delayMs,
        } of steps) {
          void actions[name](parameter)
          if (delayMs > 0) await sleep(delayMs)
        }
        actions.closeScreens()
        await expect.poll(() => app.recorder.phase).not.toBe('starting')
        await app.recorder.stopTake()
        await expect.poll(() => app.recorder.phase).toBe('idle')
        // Longer than a mic switch, so that a stream that was still opening would show.
        await sleep(400)

        await expect.poll(() => app.openMicIds).toEqual([])
        expect(report.violations).toEqual([])
        expect(app.takes.filter(({ status }) => status !== 'complete')).toEqual(
          []
        )
        levelCount += report.levelCount
      }
    )
    await fc.assert(property, {
      seed: SEED,
      numRuns: SEQUENCE_COUNT,
      endOnFailure: true,
      unbiased: true,
    })
    expect(levelCount).toBeGreaterThan(0)
  }
)

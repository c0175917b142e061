import { expect, test } from 'vitest'
import { INPUT_IDS, launchApp, PHONE_MODELS } from './RecorderApp'

test.each(PHONE_MODELS)(
  'on the %s phone, the mic next to a steady sound is marked loudest',
  async (phoneModel) => {
    const app = await launchApp({
      phoneModel,
      sound: 'tone',
      soundPosition: 'back',
    })
    app.openPicker()
    await expect.poll(() => app.comparison.loudestInputId).toBe(INPUT_IDS.back)
    expect(app.getRowChannels('back')[0].peakDb).toBeCloseTo(-20, 0)
    expect(app.getRowChannels('bottom')[0].peakDb).toBeCloseTo(-35, 0)
  }
)

test('a phone that captures every mic at once has every row live', async () => {
  const app = await launchApp({ hasHeadset: true, hasInterface: true })
  app.openPicker()
  await expect
    .poll(() => Object.values(app.comparison.statuses))
    .toEqual(Array(5).fill({ state: 'live' }))
})

test('a two-channel external input meters both channels in mono', async () => {
  const app = await launchApp({ hasInterface: true })
  app.openPicker()
  await expect.poll(() => app.getRowChannels('interface')).toHaveLength(2)
})

test('earbuds are opened only once they are selected', async () => {
  const app = await launchApp({ hasEarbuds: true })
  app.openPicker()
  await expect.poll(() => app.comparison.loudestInputId).not.toBeNull()
  expect(app.openMicIds).not.toContain('earbuds')
  await app.updateSettings({ selectedInputId: INPUT_IDS.earbuds })
  await expect.poll(() => app.getRowState('earbuds')).toBe('live')
})

test('"Selected only" stays on one mic and keeps the others held', async () => {
  const app = await launchApp({ phoneModel: 'ios' })
  app.openPicker()
  await expect.poll(() => app.getRowState('front')).toBe('held')
  app.comparison.setScope('selected')
  await expect.poll(() => app.getRowState('bottom')).toBe('live')
  const { statuses } = app.comparison
  let updateCount = 0
  app.comparison.getMeter(INPUT_IDS.bottom).subscribe(() => updateCount++)
  await expect.poll(() => updateCount).toBeGreaterThan(30)
  expect(app.comparison.statuses).toBe(statuses)
})

test.each(['ideal', 'ios'])(
  'on the %s phone, a mic that fails to open stalls no other',
  async (phoneModel) => {
    const app = await launchApp({ phoneModel, failingMic: 'front' })
    app.openPicker()
    await expect.poll(() => app.getRowChannels('back')).toHaveLength(1)
    expect(app.getRowState('front')).toBe('failed')
  }
)

test('a mic that failed is metered once it opens', async () => {
  const app = await launchApp({ failingMic: 'front' })
  app.openPicker()
  await expect.poll(() => app.getRowState('front')).toBe('failed')
  await app.phone.updateWorld({ failingMic: null })
  await expect.poll(() => app.getRowState('front')).toBe('live')
})

test('a phone that stays on a headset shows no level under its built-in mics', async () => {
  const app = await launchApp({ phoneModel: 'android', hasHeadset: true })
  app.openPicker()
  await expect.poll(() => app.getRowChannels('headset')).toHaveLength(1)
  expect(app.comparison.statuses[INPUT_IDS.bottom]).toMatchObject({
    state: 'ignored',
    routedPort: { portName: 'Headset' },
  })
  expect(app.getRowChannels('bottom')).toEqual([])
})

test('mics that are routed only with processing are all compared with it', async () => {
  const app = await launchApp({
    phoneModel: 'ios',
    isUnprocessedBottomOnly: true,
  })
  app.openPicker()
  await expect.poll(() => app.getRowChannels('back')).toHaveLength(1)
  expect(app.comparison.needsProcessing).toBe(true)
})

test('an unplugged mic loses its reading', async () => {
  const app = await launchApp({ hasHeadset: true })
  app.openPicker()
  await expect.poll(() => app.getRowChannels('headset')).toHaveLength(1)
  await app.phone.updateWorld({ hasHeadset: false })
  await expect.poll(() => app.getRowState('headset')).toBeUndefined()
  expect(app.getRowChannels('headset')).toEqual([])
})

test('leaving the app releases every input, and returning opens them again', async () => {
  const app = await launchApp()
  app.openPicker()
  await expect.poll(() => app.openMicIds).toHaveLength(3)
  await app.phone.updateWorld({ foregroundApp: 'home' })
  await expect.poll(() => app.openMicIds).toEqual([])
  await app.phone.updateWorld({ foregroundApp: 'baretake' })
  await expect.poll(() => app.openMicIds).toHaveLength(3)
})

test('the chosen mic survives replugging and a restart', async () => {
  const app = await launchApp(
    { phoneModel: 'android', hasEarbuds: true },
    { selectedInputId: INPUT_IDS.earbuds }
  )
  await app.phone.updateWorld({ hasEarbuds: false })
  await app.forceClose()
  await app.openRecordScreen()
  await app.phone.updateWorld({ hasEarbuds: true })
  await expect.poll(() => app.openMicIds).toEqual(['earbuds'])
})

import { expect, test } from 'vitest'
import { probeFile } from '../engine/support/engineCli'
import { connectServices } from '../support/connectServices'
import { startLibrary } from './startLibrary'

const RANGE = { fromFrame: 4800, toFrame: 24000 }
const DELETED = {
  status: 'deleted',
  statusBeforeDeletion: 'complete',
  deletedAt: new Date().toISOString(),
}

/** Lets `stepCount` file mutations through. The next one never settles, and resolves the result. */
function blockMutationsAfter({ fileStore, audioEngine }, stepCount) {
  let remainingCount = stepCount
  return new Promise((resolve) => {
    function guardMethod(service, methodName) {
      const callMethod = service[methodName]
      service[methodName] = (...parameters) =>
        remainingCount-- > 0
          ? callMethod(...parameters)
          : new Promise(() => resolve('blocked'))
    }
    guardMethod(audioEngine, 'convertFile')
    for (const methodName of [
      'writeTextFile',
      'moveFile',
      'replaceFile',
      'removePath',
    ])
      guardMethod(fileStore, methodName)
  })
}

/** Kills the app after `stepCount` steps of an operation, and checks the library after a relaunch. */
async function killAndRelaunch({ takeFields, runOperation }, stepCount) {
  const { phone, take, getPath, launchApp, listFileNames } =
    await startLibrary(takeFields)
  const services = connectServices(phone)
  const killedApp = await launchApp(services)
  const outcome = await Promise.race([
    blockMutationsAfter(services, stepCount),
    runOperation(killedApp, take),
  ])
  killedApp.stopStores()
  await phone.forceClose()

  const { takes, missingTakeIds } = (await launchApp()).getLibrary()
  const presentTakes = takes.filter(({ id }) => !missingTakeIds.has(id))
  const expectedFileNames = [
    ...takes.map(({ id }) => `.${id}.json`),
    ...presentTakes.map(({ filePath }) => filePath),
  ]
  expect(listFileNames()).toEqual(expectedFileNames.sort())
  for (const { filePath, frameCount } of presentTakes) {
    expect(await probeFile(getPath(filePath))).toMatchObject({
      frames: frameCount,
    })
  }
  const summary = takes.map(
    ({ name, filePath, durationMs, status }) =>
      `${name}|${filePath}|${durationMs}|${status}`
  )
  return { isFinished: outcome !== 'blocked', summary: summary.join(' + ') }
}

const ORIGINAL = 'Take|Take.wav|1000|complete'

test.each([
  {
    operationName: 'a rename',
    runOperation: (app, take) => app.getLibrary().renameTake(take.id, 'Owl'),
    expectedSummaries: [ORIGINAL, 'Owl|Owl.wav|1000|complete'],
  },
  {
    operationName: 'Delete',
    runOperation: (app, take) => app.getLibrary().deleteTake(take.id),
    expectedSummaries: [ORIGINAL, 'Take|Take.wav|1000|deleted'],
  },
  {
    operationName: 'Delete Now',
    takeFields: DELETED,
    runOperation: (app, take) => app.getLibrary().discardTake(take.id),
    expectedSummaries: ['Take|Take.wav|1000|deleted', ''],
  },
  {
    operationName: 'Save as new',
    runOperation: (app, take) => app.trim.getState().saveTrimAsNew(take, RANGE),
    expectedSummaries: [
      ORIGINAL,
      `Take (trimmed)|Take (trimmed).wav|400|complete + ${ORIGINAL}`,
    ],
  },
  {
    operationName: 'Replace',
    runOperation: (app, take) =>
      app.trim.getState().replaceWithTrim(take, RANGE),
    expectedSummaries: [ORIGINAL, 'Take|Take.wav|400|complete'],
  },
])(
  'a kill at any step of $operationName leaves the state before or after it',
  async (scenario) => {
    const results = []
    while (!results.at(-1)?.isFinished)
      results.push(await killAndRelaunch(scenario, results.length))
    expect([...new Set(results.map(({ summary }) => summary))]).toEqual(
      scenario.expectedSummaries
    )
  }
)

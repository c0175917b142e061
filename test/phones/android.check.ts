import { basename, dirname, parse } from 'node:path'
import { expect, test } from 'vitest'
import {
  listCaptures,
  listTrackedFiles,
  parseXmlFile,
  readJson,
  readText,
  runProgram,
} from './support'

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml'
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml'
const NOTIFEE_SERVICE = 'app.notifee.core.ForegroundService'
const xmlPaths = listTrackedFiles('android/*.xml', 'modules/*.xml')

function listElements(path, tagName) {
  return [...parseXmlFile(path).getElementsByTagName(tagName)]
}

function findElement(path, tagName, androidName) {
  return listElements(path, tagName).find(
    (element) => element.getAttribute('android:name') === androidName
  )
}

/** References such as "drawable/ic_notification" and "color/canvas". */
function listDefinedResources(path) {
  const resourceType = basename(dirname(path)).split('-')[0]
  if (resourceType !== 'values') return [`${resourceType}/${parse(path).name}`]
  return listElements(path, '*').map(
    (element) => `${element.tagName}/${element.getAttribute('name')}`
  )
}

test('Kotlin passes ktlint', async () => {
  await expect(
    runProgram('ktlint', ['--log-level=error', ...listTrackedFiles('*.kt')])
  ).resolves.toBe('')
})

test.each(xmlPaths)('%s parses', (path) => {
  expect(() => parseXmlFile(path)).not.toThrow()
})

test('the manifests name only classes that exist', () => {
  const classNames = listTrackedFiles('*/AndroidManifest.xml')
    .flatMap((path) =>
      ['application', 'activity', 'service', 'provider'].flatMap((tagName) =>
        listElements(path, tagName)
      )
    )
    .map((element) => element.getAttribute('android:name') ?? '')
    .filter((name) => name.startsWith('.') || name.startsWith('app.baretake.'))
  const kotlinPaths = listTrackedFiles('*.kt')
  const hasSource = (name) =>
    kotlinPaths.some((path) => path.endsWith(`${name.replaceAll('.', '/')}.kt`))
  expect(classNames).toContain('.MainActivity')
  expect(classNames.filter((name) => !hasSource(name))).toEqual([])
})

test('the XML files name only resources that exist', () => {
  const defined =
    listTrackedFiles('*/src/main/res/*').flatMap(listDefinedResources)
  // AppCompat defines the resources that begin with "abc_".
  const references = xmlPaths.flatMap((path) =>
    listCaptures(readText(path), /[">]@(\w+\/(?!abc_)[\w.]+)/g)
  )
  expect(references).toContain('mipmap/ic_launcher')
  expect(
    references.filter((reference) => !defined.includes(reference))
  ).toEqual([])
})

test('the foreground service is retyped to microphone', () => {
  const service = findElement(MAIN_MANIFEST, 'service', NOTIFEE_SERVICE)
  expect(service.getAttribute('android:foregroundServiceType')).toBe(
    'microphone'
  )
  expect(service.getAttribute('tools:replace')).toContain(
    'android:foregroundServiceType'
  )
})

test('the release manifest removes the INTERNET permission', () => {
  const permission = findElement(
    RELEASE_MANIFEST,
    'uses-permission',
    'android.permission.INTERNET'
  )
  expect(permission.getAttribute('tools:node')).toBe('remove')
})

test('the Android version is the one in package.json', () => {
  expect(
    listCaptures(readText('android/app/build.gradle'), /versionName = "(.*)"/g)
  ).toEqual([readJson('package.json').version])
})

import { existsSync } from 'node:fs'
import { basename, dirname, join, relative } from 'node:path'
import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage } from '@ast-grep/napi'
import { XcodeProject } from '@bacons/xcode'
import plist from '@expo/plist'
import { expect, test } from 'vitest'
import {
  listCaptures,
  listTrackedFiles,
  parseXmlFile,
  readJson,
  readText,
} from './support'

const PROJECT_PATH = 'ios/Baretake.xcodeproj/project.pbxproj'
const project = XcodeProject.open(PROJECT_PATH).rootObject
const infoPlist = plist.parse(readText('ios/Baretake/Info.plist'))

registerDynamicLanguage({ swift })

function listGroupFiles(item, parentDirectory) {
  const { children, path = '', sourceTree } = item.props
  // Build products, system frameworks and Pods appear only during a build.
  if (sourceTree !== '<group>' || path === 'Pods') return []
  const itemPath = relative('.', join(parentDirectory, path))
  return children
    ? children.flatMap((child) => listGroupFiles(child, itemPath))
    : [itemPath]
}

function listBuiltFileNames() {
  return project.props.targets[0].props.buildPhases
    .flatMap((phase) => phase.props.files)
    .map(({ props }) => props.fileRef.props.path)
}

test.each(listTrackedFiles('*.swift'))('%s parses', (path) => {
  const errorNodes = parse('swift', readText(path))
    .root()
    .findAll({ rule: { kind: 'ERROR' } })
  expect(errorNodes.map((node) => node.text())).toEqual([])
})

test.each(
  listTrackedFiles(
    'ios/*.plist',
    'ios/*.xcprivacy',
    'ios/*.storyboard',
    'ios/*.xcscheme'
  )
)('%s parses', (path) => {
  expect(() => parseXmlFile(path)).not.toThrow()
})

test('the Xcode project names only files that exist', () => {
  const paths = listGroupFiles(project.props.mainGroup, 'ios')
  expect(paths).toContain('ios/Baretake/AppDelegate.swift')
  expect(paths.filter((path) => !existsSync(path))).toEqual([])
})

test('the Xcode project builds every Swift file, font and storyboard of the app', () => {
  const expected = listTrackedFiles('ios/*.swift', 'src/assets/*.ttf').map(
    (path) => basename(path)
  )
  expected.push(`${infoPlist.UILaunchStoryboardName}.storyboard`)
  expect(listBuiltFileNames()).toEqual(expect.arrayContaining(expected))
})

test('Info.plist lists exactly the bundled fonts', () => {
  const fontNames = listTrackedFiles('src/assets/*.ttf').map((path) =>
    basename(path)
  )
  expect(infoPlist.UIAppFonts).toEqual([...fontNames, 'Lucide.ttf'])
})

test('Info.plist allows background audio and the Files app', () => {
  expect(infoPlist).toMatchObject({
    UIBackgroundModes: ['audio'],
    UIFileSharingEnabled: true,
    LSSupportsOpeningDocumentsInPlace: true,
  })
})

test.each(listTrackedFiles('ios/*/InfoPlist.strings'))(
  '%s has every purpose string',
  (path) => {
    const purposeKeys = Object.keys(infoPlist).filter((key) =>
      key.endsWith('UsageDescription')
    )
    expect(purposeKeys).toContain('NSMicrophoneUsageDescription')
    expect(
      listCaptures(readText(path), /(\w+UsageDescription)/g).sort()
    ).toEqual(purposeKeys.sort())
  }
)

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(
    plist.parse(readText('ios/Baretake/PrivacyInfo.xcprivacy'))
  ).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  })
})

test('the asset catalog names only images that exist', () => {
  const imagePaths = listTrackedFiles('ios/*/Contents.json').flatMap((path) =>
    (readJson(path).images ?? [])
      .filter(({ filename }) => filename)
      .map(({ filename }) => join(dirname(path), filename))
  )
  expect(imagePaths).not.toEqual([])
  expect(imagePaths.filter((path) => !existsSync(path))).toEqual([])
})

test('the iOS version is the one in package.json', () => {
  const versions = listCaptures(
    readText(PROJECT_PATH),
    /MARKETING_VERSION = (.*);/g
  )
  expect(new Set(versions)).toEqual(new Set([readJson('package.json').version]))
})

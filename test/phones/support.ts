import { execFile, execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, rmSync } from 'node:fs'
import { promisify } from 'node:util'
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom'

/** Resolves with standard output. A failure's message includes both output streams. */
export async function runProgram(program, programArguments) {
  try {
    const { stdout } = await promisify(execFile)(program, programArguments, {
      maxBuffer: 2 ** 26,
    })
    return stdout
  } catch (error) {
    throw new Error(`${error.message}\n${error.stdout}`, { cause: error })
  }
}

export function runReactNative(...commandArguments) {
  return runProgram('npx', ['react-native', ...commandArguments])
}

export function listTrackedFiles(...patterns) {
  const paths = execFileSync(
    'git',
    ['ls-files', '--error-unmatch', ...patterns],
    { encoding: 'utf8' }
  )
  return paths.trim().split('\n')
}

export function readText(path) {
  return readFileSync(path, 'utf8')
}

export function readJson(path) {
  return JSON.parse(readText(path))
}

/** The first capture group of every match. */
export function listCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1])
}

export function createOutputDirectory(name) {
  const directory = `build/phones/${name}`
  rmSync(directory, { recursive: true, force: true })
  mkdirSync(directory, { recursive: true })
  return directory
}

/** Throws for XML that is not well formed. */
export function parseXmlFile(path) {
  return new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    readText(path),
    'text/xml'
  )
}

import { expect, test } from 'vitest'
import { createI18n } from '@/i18n/createI18n'
import { createInputDevices } from './inputDevices'
import { identifyInput } from './inputIdentity'

const { t } = createI18n(['en'])

function createPort(portId, portKind, label, maxChannels = 1) {
  const isBuiltIn = portKind === 'builtIn'
  return {
    portId,
    portKind,
    portName: isBuiltIn ? 'Phone model' : label,
    portPosition: isBuiltIn ? label : null,
    dataSourceId: null,
    maxChannels,
    sampleRatesHz: [],
  }
}

function listNames(ports, previousInputs = []) {
  return createInputDevices(t, ports, previousInputs).map(({ name }) => name)
}

test('built-in mics are named by position and listed first', () => {
  const ports = [
    createPort('1', 'bluetooth', 'Earbuds'),
    createPort('2', 'builtIn', 'back'),
    createPort('3', 'builtIn', 'bottom'),
  ]
  expect(listNames(ports)).toEqual(['Bottom mic', 'Back mic', 'Earbuds'])
})

test('built-in mics without a position are numbered', () => {
  const ports = [
    createPort('1', 'builtIn', null),
    createPort('2', 'builtIn', null),
  ]
  expect(listNames(ports)).toEqual(['Built-in mic', 'Built-in mic 2'])
})

test('a mic keeps its id when the system gives it a new port id', () => {
  const before = createInputDevices(t, [createPort('7', 'usb', 'Interface')])
  const after = createInputDevices(
    t,
    [createPort('8', 'usb', 'Interface')],
    before
  )
  expect(after[0].id).toBe(before[0].id)
})

test('two identical USB mics are two inputs', () => {
  const ports = [createPort('1', 'usb', 'Lav'), createPort('2', 'usb', 'Lav')]
  expect(listNames(ports)).toEqual(['Lav', 'Lav 2'])
})

test('unplugging one of two identical mics does not rename the other', () => {
  const ports = [createPort('1', 'usb', 'Lav'), createPort('2', 'usb', 'Lav')]
  expect(listNames([ports[1]], createInputDevices(t, ports))).toEqual(['Lav 2'])
})

test('a reused port id does not pass its name to another device', () => {
  const before = createInputDevices(t, [createPort('1', 'usb', 'Lav')])
  expect(listNames([createPort('1', 'usb', 'Shotgun')], before)).toEqual([
    'Shotgun',
  ])
})

test.each([
  ['Mic #2: left', 'Mic #2: left'],
  [' Zoé’s\nbuds ', 'Zoé’s buds'],
  ['', 'USB mic'],
])(
  'the id of a mic called %j names it %j while it is absent',
  (portName, expected) => {
    const [{ id }] = createInputDevices(t, [createPort('1', 'usb', portName)])
    expect(identifyInput(t, id).name).toBe(expected)
  }
)

import { expect, test, vi } from 'vitest'
import { createForegroundState } from './createForegroundState'

function collectChanges(statuses) {
  const addEventListener = vi.fn()
  const changes = []
  createForegroundState({
    currentState: 'active',
    addEventListener,
  }).addForegroundListener((isInForeground) => changes.push(isInForeground))
  statuses.forEach(addEventListener.mock.calls[0][1])
  return changes
}

test('an iOS permission prompt does not count as leaving the app', () => {
  expect(collectChanges(['inactive', 'active'])).toEqual([])
})

test('locking and unlocking report one change each', () => {
  expect(
    collectChanges(['inactive', 'background', 'inactive', 'active'])
  ).toEqual([false, true])
})

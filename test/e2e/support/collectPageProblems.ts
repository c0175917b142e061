import type { Page } from '@playwright/test'

/**
 * Returns a list that gains each console error or warning, uncaught exception, and request to a
 * host other than the first one that the page loads.
 */
export function collectPageProblems(page: Page): string[] {
  const problems: string[] = []
  let previewHost: string | undefined

  function checkUrl(url: string) {
    const { protocol, host } = new URL(url)
    if (protocol === 'blob:' || protocol === 'data:') return
    previewHost ??= host
    if (host !== previewHost) problems.push(`request to ${url}`)
  }

  page.on('request', (request) => checkUrl(request.url()))
  page.on('websocket', (socket) => checkUrl(socket.url()))
  page.on('pageerror', (error) => problems.push(`uncaught ${error.stack}`))
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) {
      problems.push(`console ${message.type()}: ${message.text()}`)
    }
  })
  return problems
}

import type { IncomingMessage } from 'node:http'

export const LISTEN_ADDRESS = '127.0.0.1'

/** Any port is accepted, so that the preview works through a forwarded one. */
const LOOPBACK_HOST_PATTERN = /^(127\.0\.0\.1|localhost)(:\d+)?$/

/** False for a request that another site makes, directly or by DNS rebinding. */
export function isOwnRequest({ headers }: IncomingMessage): boolean {
  const { host = '', origin } = headers
  const isFromOtherSite =
    ['cross-site', 'same-site'].includes(String(headers['sec-fetch-site'])) &&
    headers['sec-fetch-dest'] !== 'document'
  return (
    LOOPBACK_HOST_PATTERN.test(host) &&
    (origin === undefined || origin === `http://${host}`) &&
    !isFromOtherSite
  )
}

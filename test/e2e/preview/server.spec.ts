import { once } from 'node:events'
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { WebSocket } from 'ws'
import { DOWNLOAD_PATH, PAGE_SOCKET_PATH } from '../../../dev/common/protocol'
import { expect, test } from '../support/fixtures'

test.use({ isLaunchedAtStart: false })

for (const headers of [
  { host: 'other.example' },
  { origin: 'http://other.example' },
  { 'sec-fetch-site': 'cross-site', 'sec-fetch-dest': 'iframe' },
]) {
  test(`a request with ${JSON.stringify(headers)} is refused`, async ({
    request,
    world,
  }) => {
    const response = await request.get(world.url, { headers })

    expect(response.status()).toBe(403)
  })
}

test('a WebSocket from another origin is refused', async ({ world }) => {
  const socket = new WebSocket(new URL(PAGE_SOCKET_PATH, world.url), {
    origin: 'http://other.example',
  })

  await expect(once(socket, 'open')).rejects.toThrow('socket hang up')
})

test("a download is confined to the app's directories", async ({
  request,
  world,
}) => {
  const downloadUrl = String(new URL(DOWNLOAD_PATH, world.url))
  function downloadNewFile(path: string) {
    writeFileSync(path, 'content')
    return request.get(downloadUrl, { params: { path } })
  }

  const inside = await downloadNewFile(join(world.directories.cache, 'a'))
  const outside = await downloadNewFile(`${world.directories.cache}/../a`)

  expect(await inside.text()).toBe('content')
  expect(outside.status()).toBe(404)
})

export function parseRequestUrl({ url = '/' }: { url?: string }): URL {
  return new URL(`http://localhost/${url.replace(/^\//, '')}`)
}

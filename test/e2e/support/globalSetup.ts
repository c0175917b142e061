import { buildPreview } from '../../../dev/server/builtPreview'

export default function buildPageOnce() {
  return buildPreview('development')
}

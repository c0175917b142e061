import type { MicId } from '../../common/world'
import type { Option } from './WorldSelect'

export const MIC_OPTIONS: Option<MicId>[] = [
  ['bottom', 'Bottom'],
  ['front', 'Front'],
  ['back', 'Back'],
  ['earbuds', 'Earbuds'],
  ['headset', 'Headset'],
  ['interface', 'Interface'],
]

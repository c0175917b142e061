import type { FrameRange, RangeEdge } from '@/features/trim/trimRange'
import type { Take } from '@/types/take'

export type RangeControlProps = {
  take: Take
  range: FrameRange
  onMoveEdge: (edge: RangeEdge, frame: number) => void
}

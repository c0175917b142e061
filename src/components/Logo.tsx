import Svg, { Circle, Rect } from 'react-native-svg'

/** The app icon, whose colours are the same in both themes. */
export function Logo({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32">
      <Rect width={32} height={32} rx={8} fill="#0A6B6B" />
      <Rect x={5} y={13} width={3} height={6} rx={1.5} fill="#FFFFFF" />
      <Rect x={9.5} y={7} width={3} height={18} rx={1.5} fill="#FFFFFF" />
      <Rect x={14} y={10.5} width={3} height={11} rx={1.5} fill="#FFFFFF" />
      <Circle cx={23} cy={16} r={4} fill="#FF8A75" />
    </Svg>
  )
}

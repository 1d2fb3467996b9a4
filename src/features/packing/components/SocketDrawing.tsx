import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import type { PlugType } from '../../../reference/packing/power';
import { usePalette } from '../../../theme/ThemeProvider';

const SIZE = 52;

/** Drawn on a 48 by 48 plate. `recess` and `slots` are SVG paths. */
interface SocketShape {
  recess?: string;
  slots?: string;
  holes?: [x: number, y: number, radius: number][];
}

const ROUND_RECESS = 'M6 24a18 18 0 1 0 36 0a18 18 0 1 0-36 0';
const HEXAGONAL_RECESS = 'M5 24l9-10h20l9 10-9 10H14z';

// prettier-ignore
const SHAPES: Record<PlugType, SocketShape> = {
  A: { slots: 'M17 18v12M31 19v10' },
  B: { slots: 'M17 13v12M31 14v10', holes: [[24, 33, 3.2]] },
  C: { recess: ROUND_RECESS, holes: [[16, 24, 2.4], [32, 24, 2.4]] },
  D: { holes: [[24, 15, 4], [15, 32, 2.8], [33, 32, 2.8]] },
  E: { recess: `${ROUND_RECESS}M21 14a3 3 0 1 0 6 0a3 3 0 1 0-6 0`, holes: [[16, 25, 2.8], [32, 25, 2.8]] },
  F: { recess: ROUND_RECESS, slots: 'M24 6v5M24 37v5', holes: [[16, 24, 2.8], [32, 24, 2.8]] },
  G: { slots: 'M24 10v10M10 32h9M29 32h9' },
  H: { recess: ROUND_RECESS, holes: [[16, 21, 2.6], [32, 21, 2.6], [24, 31, 2.6]] },
  I: { slots: 'M19 13l-5 9M29 13l5 9M24 28v10' },
  J: { recess: HEXAGONAL_RECESS, holes: [[15, 23, 2.4], [33, 23, 2.4], [24, 29, 2.4]] },
  K: { recess: ROUND_RECESS, slots: 'M22 31a2 2 0 0 0 4 0z', holes: [[16, 21, 2.8], [32, 21, 2.8]] },
  L: { recess: 'M17 13a7 7 0 0 1 14 0v22a7 7 0 0 1-14 0z', holes: [[24, 14, 2.4], [24, 24, 2.4], [24, 34, 2.4]] },
  M: { holes: [[24, 13, 5], [13, 34, 4], [35, 34, 4]] },
  N: { recess: HEXAGONAL_RECESS, holes: [[15, 25, 2.4], [33, 25, 2.4], [24, 22, 2.4]] },
  O: { recess: ROUND_RECESS, holes: [[16, 28, 2.8], [32, 28, 2.8], [24, 16, 2.8]] },
};

export function SocketDrawing({ type }: { type: PlugType }): ReactElement {
  const palette = usePalette();
  const { recess, slots, holes = [] } = SHAPES[type];
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox="0 0 48 48">
      <Rect x={1} y={1} width={46} height={46} rx={10} fill={palette.page} stroke={palette.muted} />
      {recess && <Path d={recess} fill={palette.card} stroke={palette.muted} />}
      {slots && <Path d={slots} fill={palette.navy} stroke={palette.navy} strokeWidth={3.5} />}
      {holes.map(([x, y, radius]) => (
        <Circle key={`${x},${y}`} cx={x} cy={y} r={radius} fill={palette.navy} />
      ))}
    </Svg>
  );
}

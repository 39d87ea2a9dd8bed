import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

import { useTheme } from '@context/ThemeContext';

const CENTER_X = 64;
const EDGE_LIGHT_PAIRS = [
  { offsetX: 12.5, y: 44, radius: 3.4 },
  { offsetX: 18.7, y: 56.5, radius: 4.8 },
  { offsetX: 27, y: 73.3, radius: 6.6 },
  { offsetX: 38, y: 95.5, radius: 9 },
];

export function Logo({ size }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 128 128">
      <Rect width={128} height={128} rx={28} fill={colors.brand} />
      <Path fill={colors.accent} d="M12 41Q64 12 116 41Q64 25 12 41z" />
      {EDGE_LIGHT_PAIRS.map(({ offsetX, y, radius }) => (
        <G key={y} fill={colors.accent}>
          <Circle cx={CENTER_X - offsetX} cy={y} r={radius} />
          <Circle cx={CENTER_X + offsetX} cy={y} r={radius} />
        </G>
      ))}
      <Path
        fill={colors.onBrand}
        d="M63.1 41h1.8l.3 6h-2.4zM62.5 52h3l.5 9h-4zM61.7 67h4.6l.7 13h-6zM60.6 87h6.8l1 18h-8.8z"
      />
    </Svg>
  );
}

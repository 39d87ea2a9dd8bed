import { StyleSheet, View } from 'react-native';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';

import { useTheme } from '@context/ThemeContext';

// The origin is the vanishing point, so perspective is a plain scale of the nearest row.
const VIEW_BOX = '-195 12 390 280';
const HORIZON_Y = 14;
const RUNWAY_OUTLINE = 'M-18.5 17H18.5L318 292H-318z';
const NEAREST_ROW_Y = 174;
const EDGE_LIGHT_X = 172;
const BARRETTE_LIGHT_XS = [62, 78, 94];
const BARRETTE_ROW_COUNT = 7;
const ROW_SCALES = Array.from({ length: 20 }, (_, rowIndex) => 1 / (1 + 0.37 * rowIndex));

function LightRow({ scale, hasBarrettes }) {
  const { colors } = useTheme();
  return (
    <G transform={`scale(${scale}) translate(0 ${NEAREST_ROW_Y})`} opacity={Math.min(1, 0.4 + scale)}>
      <Circle r={4} fill={colors.onBrand} />
      {[-1, 1].map((side) => (
        <G key={side}>
          <Circle cx={side * EDGE_LIGHT_X} r={14} fill={colors.accent} fillOpacity={0.2} />
          <Circle cx={side * EDGE_LIGHT_X} r={6.5} fill={colors.accent} />
          {hasBarrettes &&
            BARRETTE_LIGHT_XS.map((x) => (
              <Circle key={x} cx={side * x} r={2.8} fill={colors.onBrand} fillOpacity={0.55} />
            ))}
        </G>
      ))}
    </G>
  );
}

/** A lit runway at night, seen from its threshold. */
export function RunwayArtwork({ style }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={style}>
      <Svg
        width="100%"
        height="100%"
        viewBox={VIEW_BOX}
        preserveAspectRatio="xMidYMin slice"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id="horizon">
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0} />
            <Stop offset={0.5} stopColor={colors.accent} stopOpacity={0.6} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect x={-195} y={HORIZON_Y} width={390} height={1.5} fill="url(#horizon)" />
        <Path d={RUNWAY_OUTLINE} fill={colors.brand} />
        {ROW_SCALES.map((scale, rowIndex) => (
          <LightRow key={scale} scale={scale} hasBarrettes={rowIndex < BARRETTE_ROW_COUNT} />
        ))}
      </Svg>
    </View>
  );
}

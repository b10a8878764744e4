import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path, Polygon, Rect} from 'react-native-svg';
import {colors, radii} from '../../styles/theme';

const CORNERS = [
  [196, 42],
  [246, 30],
  [268, 68],
  [238, 100],
  [192, 84],
];

/** A coordinate table in a viewfinder, and the claim that it describes. */
export function PaperIllustration() {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height={128}
        viewBox="0 0 290 128"
        strokeLinecap="round"
        strokeLinejoin="round">
        <Rect
          x={30}
          y={20}
          width={92}
          height={88}
          rx={4}
          fill={colors.surface}
        />
        <Path d="M42 34h44" stroke={colors.text} strokeWidth={3} />
        {[52, 66, 80, 94].map(y => (
          <Path
            key={y}
            d={`M42 ${y}h2m10 0h23m10 0h23`}
            stroke={colors.border}
            strokeWidth={3}
          />
        ))}
        <Path
          d="M22 28V12h16M114 12h16v16M130 100v16h-16M38 116H22v-16M148 64h24m-7-7l7 7-7 7"
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
        />
        <Polygon
          points={CORNERS.join(' ')}
          fill={colors.accent}
          fillOpacity={0.25}
          stroke={colors.accent}
          strokeWidth={2.5}
        />
        {CORNERS.map(([x, y]) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={5}
            fill={colors.primary}
            stroke={colors.surface}
            strokeWidth={2}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {borderRadius: radii.control, backgroundColor: colors.primaryTint},
});

import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Polygon} from 'react-native-svg';
import type {Claim} from '../../../src/claims/claim';
import {projectOutline} from '../../../src/map/outline';
import {colors, radii} from '../../styles/theme';

const SIZE_PT = 68;

export function ClaimThumbnail({claim}: {claim: Claim}) {
  const outline = projectOutline(claim.points, SIZE_PT);
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={SIZE_PT} height={SIZE_PT}>
        {claim.kind === 'polygon' ? (
          <Polygon
            points={outline.map(({x, y}) => `${x},${y}`).join(' ')}
            fill={colors.accent}
            fillOpacity={0.3}
            stroke={colors.primary}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        ) : (
          outline.map(({x, y}, index) => (
            <Circle key={index} cx={x} cy={y} r={3} fill={colors.primary} />
          ))
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {borderRadius: radii.small, backgroundColor: colors.primaryTint},
});

import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Text } from '../../../components/ui';
import { createThemedStyles, RADII, useTheme } from '../../../theme';

/** Below this window height the header shrinks, so that the form needs no scrolling. */
const COMPACT_WINDOW_HEIGHT = 720;

export default function SignInHeader(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const logoSize = isCompact ? 48 : 64;

  return (
    <View style={[styles.header, isCompact && styles.compactHeader]}>
      {!isCompact && (
        <View aria-hidden style={styles.route}>
          <Svg width={200} height={190} viewBox="0 0 200 190">
            <Path
              d="M10 12C62 12 52 82 110 82s28 80 90 96"
              fill="none"
              stroke={colors.inverseNeutral}
              strokeOpacity={0.5}
              strokeWidth={2.5}
              strokeDasharray="2 8"
              strokeLinecap="round"
            />
            <Circle cx={10} cy={12} r={6} fill={colors.inverseSuccess} />
            <Circle cx={110} cy={82} r={20} fill={colors.accent} fillOpacity={0.18} />
            <Circle cx={110} cy={82} r={9} fill={colors.accent} />
            <Circle cx={168} cy={158} r={6} fill={colors.inverseNeutral} />
          </Svg>
        </View>
      )}
      <View aria-hidden>
        <Svg width={logoSize} height={logoSize} viewBox="0 0 64 64">
          <Rect width={64} height={64} rx={16} fill={colors.primary} />
          <Path
            d="M49 32a17 17 0 1 1-14.05-16.74M24.5 33l5.2 5.2 9-10"
            fill="none"
            stroke={colors.onPrimary}
            strokeWidth={5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={45} cy={20.5} r={5} fill={colors.accent} />
        </Svg>
      </View>
      <View style={styles.titles}>
        <Text variant={isCompact ? 'title' : 'amount'} color="onInverse" role="heading">
          Dayround
        </Text>
        <Text variant={isCompact ? 'secondary' : 'body'} color="onInverseVariant">
          Your day’s work, signal or not.
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    gap: 20,
    paddingTop: 80,
    paddingBottom: 40 + RADII.sheet,
    paddingHorizontal: 24,
    backgroundColor: colors.surfaceInverse,
  },
  compactHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingTop: 24,
    paddingBottom: 24 + RADII.sheet,
  },
  route: { position: 'absolute', top: 0, right: 0 },
  titles: { flexShrink: 1, gap: 4 },
}));

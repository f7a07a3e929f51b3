import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../theme';

/** The picture of an empty day. */
export default function VanIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={190} height={128} viewBox="0 0 190 128">
        <Circle cx={95} cy={66} r={58} fill={colors.primaryContainer} />
        <Circle cx={137} cy={31} r={15} fill={colors.accent} />
        <Path d="M5 109h180" stroke={colors.outline} strokeWidth={3} strokeLinecap="round" />
        <Path
          d="M45 43h68M45 50h68M55 43v13M71 43v7M87 43v7M103 43v13"
          stroke={colors.onSurface}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        <Path
          d="M47 56h66a12 12 0 0 1 9 4l14 17 9 3a9 9 0 0 1 6 8v8a4 4 0 0 1-4 4H43a4 4 0 0 1-4-4V64a8 8 0 0 1 8-8Z"
          fill={colors.primary}
        />
        <Path d="M106 63h8a4 4 0 0 1 3 1.500L127 77h-21Z" fill={colors.onPrimary} />
        {[63, 126].map(wheelX => (
          <G key={wheelX}>
            <Circle cx={wheelX} cy={99} r={10} fill={colors.onAccent} />
            <Circle cx={wheelX} cy={99} r={4} fill={colors.onPrimary} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

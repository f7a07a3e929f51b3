import type { ReactElement } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';

interface StackProps extends ViewProps {
  direction?: 'column' | 'row';
  gap?: number;
  /** Defaults to `center` in a row and to `stretch` in a column. */
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  isWrapping?: boolean;
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export default function Stack({
  direction = 'column',
  gap,
  align = direction === 'row' ? 'center' : 'stretch',
  justify,
  isWrapping,
  isFlexible,
  style,
  ...viewProps
}: StackProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        { flexDirection: direction, gap, alignItems: align, justifyContent: justify },
        isWrapping && styles.wrapping,
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1 },
});

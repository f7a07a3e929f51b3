import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../../components/ui';
import type { Job } from '../../../domain/documents';
import { getMaxFontScale, TYPOGRAPHY } from '../../../theme';
import { getTimeWindowParts } from '../jobText';

/** Fits "00:00" at the default font scale. */
const COLUMN_WIDTH = 46;

/** A job's time window on two lines, with the time that orders the list emphasised. */
export default function TimeWindowColumn({ job }: { job: Job }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const minWidth = COLUMN_WIDTH * Math.min(fontScale, getMaxFontScale('bodyStrong'));
  const sortTime = job.window_start ?? job.window_end;

  return (
    <View style={[styles.column, { minWidth }]}>
      {getTimeWindowParts(job).map((part, index) => (
        <Text
          key={index}
          variant={part === sortTime ? 'bodyStrong' : 'secondary'}
          isTabular
          style={styles.line}
        >
          {part}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'flex-start', gap: 1 },
  line: { lineHeight: TYPOGRAPHY.bodyStrong.lineHeight },
});

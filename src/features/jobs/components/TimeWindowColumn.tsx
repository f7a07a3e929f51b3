import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Text } from '../../../components/ui';
import type { Job } from '../../../domain/documents';
import { getMaxFontScale, TYPOGRAPHY } from '../../../theme';
import { formatTimeWindow } from '../jobText';

/** Fits "00:00" at the default font scale. */
const COLUMN_WIDTH = 46;

/** A job's time window on two lines, with the time that orders the list emphasised. */
export default function TimeWindowColumn({ job }: { job: Job }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const minWidth = COLUMN_WIDTH * Math.min(fontScale, getMaxFontScale('bodyStrong'));
  const { window_start: start, window_end: end } = job;

  return (
    <Text
      variant="secondary"
      isTabular
      aria-label={formatTimeWindow(job)}
      style={[styles.column, { minWidth }]}
    >
      {!start && !end && 'Any\ntime'}
      {start && !end && 'From\n'}
      {!start && end && 'By\n'}
      <Text variant="bodyStrong">{start ?? end}</Text>
      {start && end && `\n${end}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'flex-start', lineHeight: TYPOGRAPHY.bodyStrong.lineHeight },
});

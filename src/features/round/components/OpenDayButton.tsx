import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui';
import { FLOATING_SHADOW } from '../../../theme';
import type { RoundTodayData } from '../selectors';

interface OpenDayButtonProps {
  day: RoundTodayData;
  /** Over the list, in place of the button that has scrolled away with the day's card. */
  isFloating?: boolean;
  onPress: () => void;
}

export default function OpenDayButton({
  day,
  isFloating,
  onPress,
}: OpenDayButtonProps): ReactElement {
  const isFinished = day.progress.counts.scheduled === 0;
  const runLabel = day.isStarted ? 'Continue day' : 'Start day';
  return (
    <Button
      label={isFinished ? 'See summary' : runLabel}
      icon={isFinished ? ClipboardCheck : Play}
      variant={isFloating ? 'filled' : 'inverseFilled'}
      size={isFloating ? 'large' : 'medium'}
      onPress={onPress}
      style={isFloating && styles.floating}
    />
  );
}

const styles = StyleSheet.create({
  floating: { boxShadow: FLOATING_SHADOW },
});

import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Play from 'lucide-react-native/icons/play';
import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../../../components/ui';
import type { RoundTodayData } from '../selectors';

interface OpenDayButtonProps extends Omit<ComponentProps<typeof Button>, 'label' | 'icon'> {
  day: RoundTodayData;
}

export default function OpenDayButton({ day, ...buttonProps }: OpenDayButtonProps): ReactElement {
  if (day.progress.counts.scheduled === 0) {
    return <Button {...buttonProps} label="See summary" icon={ClipboardCheck} />;
  }
  return (
    <Button {...buttonProps} label={day.isStarted ? 'Continue day' : 'Start day'} icon={Play} />
  );
}

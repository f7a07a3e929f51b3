import type { ReactElement } from 'react';
import { SegmentedBar } from '../../../components/ui';
import type { Visit } from '../../../domain/documents';
import type { DayProgress } from '../../../domain/schedule';
import type { ColorName } from '../../../theme';
import type { VisitRowData } from '../visitRows';

const MAX_SEGMENT_COUNT = 20;

const STATUS_ORDER: Visit['status'][] = ['done', 'skipped', 'moved', 'scheduled'];

const COLORS_BY_VARIANT = {
  surface: {
    done: 'successFill',
    skipped: 'neutralFill',
    moved: 'neutralFill',
    scheduled: 'outlineVariant',
  },
  inverse: {
    done: 'inverseSuccess',
    skipped: 'inverseNeutral',
    moved: 'inverseNeutral',
    scheduled: 'inverseContainer',
  },
} satisfies Record<string, Record<Visit['status'], ColorName>>;

interface DayProgressBarProps {
  rows: VisitRowData[];
  progress: DayProgress;
  variant: keyof typeof COLORS_BY_VARIANT;
  currentVisitId?: string;
}

export default function DayProgressBar({
  rows,
  progress,
  variant,
  currentVisitId,
}: DayProgressBarProps): ReactElement {
  const colors = COLORS_BY_VARIANT[variant];
  if (rows.length > MAX_SEGMENT_COUNT) {
    return (
      <SegmentedBar
        isContinuous
        segments={STATUS_ORDER.map(status => ({
          color: colors[status],
          weight: progress.counts[status],
        }))}
      />
    );
  }
  return (
    <SegmentedBar
      segments={rows.map(({ visit }) => ({
        color: visit.id === currentVisitId ? 'primary' : colors[visit.status],
      }))}
    />
  );
}

import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import SyncStatusBadge from '../../../components/SyncStatusBadge';
import { Card, Icon, Stack, Text, useAnnouncement } from '../../../components/ui';
import type { CalendarDate } from '../../../domain/dates';
import type { DayProgress } from '../../../domain/schedule';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { createThemedStyles, RADII, SPACING } from '../../../theme';
import { formatLongDate } from '../../../utils/dateText';
import { formatCount, joinDetails } from '../../../utils/text';

const CARD_OVERLAP = 40;

function getTitle({ counts }: DayProgress): string {
  if (counts.scheduled > 0) {
    return `${formatCount(counts.scheduled, 'stop')} still to do`;
  }
  return counts.done > 0 ? 'That’s the round done' : 'That’s it for today';
}

function CountColumn({ count, label }: { count: number; label: string }): ReactElement {
  return (
    <Stack accessible role="group" aria-label={`${count} ${label.toLowerCase()}`} align="center">
      <Text variant="title">{count}</Text>
      <Text variant="secondary">{label}</Text>
    </Stack>
  );
}

interface SummaryHeaderProps {
  date: CalendarDate;
  progress: DayProgress;
}

export default function SummaryHeader({ date, progress }: SummaryHeaderProps): ReactElement {
  const styles = useStyles();
  const formatMoney = useMoneyFormatter();
  const { counts, donePence } = progress;
  const isFinished = counts.scheduled === 0;
  const title = getTitle(progress);
  useAnnouncement(title);

  return (
    <View>
      <View style={styles.banner}>
        <View style={styles.syncStatus}>
          <SyncStatusBadge />
        </View>
        <View style={styles.halo}>
          <View style={[styles.circle, !isFinished && styles.unfinished]}>
            <Icon icon={isFinished ? Check : Clock} size={38} strokeWidth={2.75} color="onAccent" />
          </View>
        </View>
        <Text variant="title" color="onInverse" align="center" role="heading">
          {title}
        </Text>
        <Text color="onInverseVariant" align="center">
          {joinDetails([
            formatLongDate(date),
            counts.done > 0 && `${formatMoney(donePence)} of work`,
          ])}
        </Text>
      </View>
      <Card style={styles.counts}>
        <CountColumn count={counts.done} label="Done" />
        <CountColumn count={counts.skipped} label="Skipped" />
        <CountColumn count={counts.moved} label="Moved" />
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    gap: 4,
    paddingTop: SPACING.controlGap,
    paddingBottom: CARD_OVERLAP + 22,
    paddingHorizontal: SPACING.page,
    backgroundColor: colors.surfaceInverse,
  },
  syncStatus: { alignSelf: 'flex-end' },
  halo: {
    alignSelf: 'center',
    marginBottom: SPACING.controlGap,
    padding: 10,
    borderRadius: RADII.full,
    backgroundColor: colors.inverseContainer,
  },
  circle: { padding: 17, borderRadius: RADII.full, backgroundColor: colors.inverseSuccess },
  unfinished: { backgroundColor: colors.accent },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    marginTop: -CARD_OVERLAP,
    marginHorizontal: SPACING.page,
  },
}));

import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import DoubleTapGuard from '../../../components/DoubleTapGuard';
import EmptyDayCard from '../../../components/EmptyDayCard';
import MalformedDocumentsNotice from '../../../components/MalformedDocumentsNotice';
import QueryPlaceholder from '../../../components/QueryPlaceholder';
import TabHeader from '../../../components/TabHeader';
import { CardSegment, List, Screen, SectionHeader } from '../../../components/ui';
import type { CalendarDate } from '../../../domain/dates';
import type { Job } from '../../../domain/documents';
import type { QueryStatus } from '../../../store/syncSelectors';
import { formatLongDate, formatRelativeDate } from '../../../utils/dateText';
import JobRow from '../components/JobRow';
import OfferCard from '../components/OfferCard';
import OrphanedWorkRow from '../components/OrphanedWorkRow';
import { getNextStep } from '../jobText';
import type { JobsToday } from '../selectors';
import { buildTodayItems, type TodayItem } from '../todayItems';
import { styles } from './JobsTodayScreen.styles';

interface JobsTodayViewProps {
  jobsToday: JobsToday;
  status: QueryStatus;
  malformedDocumentCount: number;
  guardRevision: number | null;
  onOpenJob: (jobId: string) => void;
  onAccept: (job: Job) => unknown;
  onDecline: (job: Job) => void;
  onOpenDay: (date: CalendarDate) => void;
  onRetry: () => unknown;
}

export default function JobsTodayView({
  jobsToday,
  status,
  malformedDocumentCount,
  guardRevision,
  onOpenJob,
  onAccept,
  onDecline,
  onOpenDay,
  onRetry,
}: JobsTodayViewProps): ReactElement {
  const { today } = jobsToday;

  function renderItem({ item, index }: ListRenderItemInfo<TodayItem>): ReactElement {
    switch (item.type) {
      case 'offer':
      case 'compactOffer':
        return (
          <OfferCard
            job={item.job}
            isCompact={item.type === 'compactOffer'}
            onOpen={onOpenJob}
            onAccept={onAccept}
            onDecline={onDecline}
          />
        );
      case 'header':
        return <SectionHeader title={item.title} detail={item.detail} />;
      case 'job':
        return (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <JobRow
              job={item.job}
              dateLabel={
                item.job.date < today ? formatRelativeDate(item.job.date, today) : undefined
              }
              onPress={onOpenJob}
            />
          </CardSegment>
        );
      case 'orphanedWork':
        return (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <OrphanedWorkRow {...item.work} onPress={onOpenJob} />
          </CardSegment>
        );
      case 'placeholder':
        return (
          <View style={index > 0 && styles.spaced}>
            {status === 'loaded' ? (
              <EmptyDayCard
                title="No jobs today."
                nextStep={getNextStep(jobsToday)}
                onOpenDate={onOpenDay}
              />
            ) : (
              <QueryPlaceholder status={status} subject="today’s jobs" onRetry={onRetry} />
            )}
          </View>
        );
    }
  }

  return (
    <Screen>
      <TabHeader title="Today" overline={formatLongDate(today)} />
      <DoubleTapGuard revision={guardRevision}>
        <List
          data={buildTodayItems(jobsToday, status === 'loaded')}
          renderItem={renderItem}
          keyExtractor={item => item.key}
          getItemType={item => item.type}
          ListHeaderComponent={<MalformedDocumentsNotice count={malformedDocumentCount} />}
          ListHeaderComponentStyle={malformedDocumentCount > 0 && styles.notice}
          contentContainerStyle={styles.content}
        />
      </DoubleTapGuard>
    </Screen>
  );
}

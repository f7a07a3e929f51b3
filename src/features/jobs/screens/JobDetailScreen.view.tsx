import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import QueryPlaceholder from '../../../components/QueryPlaceholder';
import StackHeader from '../../../components/StackHeader';
import { Screen, Stack } from '../../../components/ui';
import type { Customer, Job } from '../../../domain/documents';
import type { JobDraft } from '../../../domain/localRecords';
import type { PhotoGroup } from '../../../navigation/routes';
import { SPACING } from '../../../theme';
import CustomerCard from '../components/CustomerCard';
import DraftSaveError from '../components/DraftSaveError';
import JobSections from '../components/JobSections';
import JobStatusBadge from '../components/JobStatusBadge';
import JobSummary from '../components/JobSummary';
import OpenJobActions from '../components/OpenJobActions';
import PhotoUndoBar from '../components/PhotoUndoBar';
import RecoveryActions from '../components/RecoveryActions';
import WithdrawnCard from '../components/WithdrawnCard';
import type { JobAbsence } from '../hooks/useJob';
import type { JobWork } from '../jobWorkSelectors';
import { styles } from './JobDetailScreen.styles';

interface JobDetailViewProps {
  jobId: string;
  job: Job | undefined;
  absence: JobAbsence;
  customer: Customer | undefined;
  draft: JobDraft | null;
  work: JobWork;
  onBack: () => void;
  onComplete: () => void;
  onDiscard: () => void;
  onOpenPhoto: (group: PhotoGroup, photoId: string) => void;
  onOpenTab: (tab: 'Today' | 'Settings') => void;
  onRetry: () => unknown;
}

export default function JobDetailView({
  jobId,
  job,
  absence,
  customer,
  draft,
  work,
  onBack,
  onComplete,
  onDiscard,
  onOpenPhoto,
  onOpenTab,
  onRetry,
}: JobDetailViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const localWork = work.rejectedWork ? 'completion' : draft && 'draft';

  function renderSummary(): ReactElement {
    if (job) {
      return (
        <JobSummary
          job={job}
          customer={customer}
          work={work}
          hasDraft={draft !== null}
          onOpenSettings={() => onOpenTab('Settings')}
        />
      );
    }
    if (absence !== 'withdrawn') {
      return (
        <QueryPlaceholder status={absence} subject="this job" hasSummaryCard onRetry={onRetry} />
      );
    }
    return (
      <>
        <WithdrawnCard hasLocalWork={localWork !== null} />
        {customer && <CustomerCard customer={customer} hasCallButton />}
      </>
    );
  }

  function renderActions(): ReactElement | null {
    if (job && work.isEditable) {
      return <OpenJobActions job={job} onComplete={onComplete} />;
    }
    if (job ? localWork === null : absence !== 'withdrawn') {
      return null;
    }
    return (
      <RecoveryActions
        localWork={localWork}
        canRetry={work.rejectedWork?.isRetryable ?? false}
        onDiscard={onDiscard}
        onRetry={onRetry}
        onOpenToday={() => onOpenTab('Today')}
      />
    );
  }

  const actions = renderActions();
  const paddingBottom = SPACING.page + (actions ? 0 : insets.bottom);

  return (
    <Screen>
      <StackHeader
        title="Job"
        trailing={job && <JobStatusBadge status={job.status} maxFontScale={1.4} />}
        onBack={onBack}
      />
      <Stack isFlexible>
        {/* The key returns to the top, where a live withdrawal is explained. */}
        <ScrollView
          key={job ? 'present' : 'absent'}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          <Stack gap={SPACING.gap}>
            <DraftSaveError jobId={jobId} />
            {renderSummary()}
          </Stack>
          <JobSections
            job={job}
            draft={draft}
            work={work}
            onOpenPhoto={onOpenPhoto}
            onDiscard={onDiscard}
          />
        </ScrollView>
        <PhotoUndoBar jobId={jobId} />
      </Stack>
      {actions}
    </Screen>
  );
}

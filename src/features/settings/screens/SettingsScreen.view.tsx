import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import TabHeader from '../../../components/TabHeader';
import { CardSegment, List, Notice, Screen, SectionHeader } from '../../../components/ui';
import { toCalendarDate, type CalendarDate } from '../../../domain/dates';
import type { Profile } from '../../../domain/documents';
import { formatDate, formatTime } from '../../../utils/dateText';
import { formatCount } from '../../../utils/text';
import { APP_VERSION } from '../appVersion';
import OutboxRow from '../components/OutboxRow';
import ProfileCard from '../components/ProfileCard';
import type { RejectionActions } from '../components/RejectionDetails';
import SignOutRow from '../components/SignOutRow';
import SyncSummaryRow from '../components/SyncSummaryRow';
import type { OutboxEntry, SyncSummary } from '../selectors';
import { styles } from './SettingsScreen.styles';

interface SettingsViewProps {
  profile: Profile;
  today: CalendarDate;
  summary: SyncSummary;
  entries: OutboxEntry[];
  isRetrying: boolean;
  rejectionActions: RejectionActions;
  onRetry: () => void;
  onSignOut: () => void;
}

function formatLastSync(lastSyncedAt: number | null, today: CalendarDate): string {
  if (lastSyncedAt === null) {
    return 'Not updated yet';
  }
  const date = toCalendarDate(lastSyncedAt);
  const time = formatTime(lastSyncedAt);
  return date === today
    ? `Last updated ${time}`
    : `Last updated ${formatDate(date, 'EEE d MMM')}, ${time}`;
}

export default function SettingsView({
  profile,
  today,
  summary,
  entries,
  isRetrying,
  rejectionActions,
  onRetry,
  onSignOut,
}: SettingsViewProps): ReactElement {
  const header = (
    <>
      <ProfileCard profile={profile} />
      <SectionHeader title="Sync" detail={formatLastSync(summary.lastSyncedAt, today)} />
      <CardSegment isFirst isLast={entries.length === 0}>
        <SyncSummaryRow summary={summary} isRetrying={isRetrying} onRetry={onRetry} />
      </CardSegment>
    </>
  );

  const footer = (
    <View style={styles.footer}>
      {summary.unreadableCount > 0 && (
        <Notice
          variant="danger"
          title={`${formatCount(summary.unreadableCount, 'saved update')} can’t be read`}
          message="Nothing has been deleted. Update Dayround, and don’t sign out until this clears."
        />
      )}
      {summary.retainedPhotoCount > 0 && (
        <Notice
          variant="primary"
          icon={Smartphone}
          title={`${formatCount(summary.retainedPhotoCount, 'photo')} on this phone only`}
          message="Photo upload isn’t set up yet. Photos of sent jobs stay here, even if you sign out."
        />
      )}
      <SignOutRow onPress={onSignOut} />
    </View>
  );

  return (
    <Screen>
      <TabHeader title="Settings" overline={`Dayround ${APP_VERSION}`} hasSyncStatus={false} />
      <List
        data={entries}
        keyExtractor={entry => entry.item.id}
        getItemType={entry => entry.item.status}
        renderItem={({ item: entry, index }) => (
          <OutboxRow
            {...entry}
            today={today}
            isLast={index === entries.length - 1}
            actions={rejectionActions}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

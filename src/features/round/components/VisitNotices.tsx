import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageSquare from 'lucide-react-native/icons/message-square';
import MessageSquareDot from 'lucide-react-native/icons/message-square-dot';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { Notice, Touchable } from '../../../components/ui';
import { toCalendarDate, type CalendarDate } from '../../../domain/dates';
import type { Message, Visit } from '../../../domain/documents';
import { useAccountState } from '../../../store/accountStore';
import { selectDocumentSyncStatus } from '../../../store/syncSelectors';
import { formatDayName, formatLongDate, formatTime } from '../../../utils/dateText';
import { joinDetails } from '../../../utils/text';
import { getMessageText } from '../../messages';
import type { VisitRowData } from '../visitRows';

function StatusNotice({ visit }: { visit: Visit }): ReactElement | null {
  switch (visit.status) {
    case 'scheduled':
      return null;
    case 'done':
      return (
        <Notice
          variant="success"
          icon={Check}
          title={visit.done_at ? `Done at ${formatTime(visit.done_at)}` : 'Already done'}
          message="A mistake? Correct it on the dashboard."
        />
      );
    case 'skipped':
      return (
        <Notice
          variant="neutral"
          icon={SkipForward}
          title={joinDetails(['Skipped', visit.skip_reason])}
          message="Not charged. You can still do it or move it."
        />
      );
    case 'moved':
      return (
        <Notice
          variant="neutral"
          icon={ArrowRight}
          title={`Moved to ${visit.moved_to ? formatLongDate(visit.moved_to) : 'another day'}`}
          message="You’ll find it on that day in Calendar."
        />
      );
  }
}

/** "Replied 07:52" or "Replied yesterday, 19:05". */
function formatMessageTitle({ received_at }: Message, today: CalendarDate): string {
  const date = toCalendarDate(received_at);
  const time = formatTime(received_at);
  return date === today ? `Replied ${time}` : `Replied ${formatDayName(date, today)}, ${time}`;
}

interface VisitNoticesProps {
  row: VisitRowData;
  messages: Message[];
  onOpenMessage: (messageId: string) => void;
  onOpenSettings: () => void;
}

export default function VisitNotices({
  row: { visit, customer },
  messages,
  onOpenMessage,
  onOpenSettings,
}: VisitNoticesProps): ReactElement {
  const hasFailed = useAccountState(
    state => selectDocumentSyncStatus(state, visit.id) === 'failed',
  );
  const accessNotes = customer?.access_notes?.trim();
  return (
    <>
      {hasFailed && (
        <Touchable onPress={onOpenSettings}>
          <Notice
            variant="danger"
            title="An update to this stop wasn’t sent"
            message="Tap to see why, and what to do."
          />
        </Touchable>
      )}
      {!customer && (
        <Notice
          variant="warning"
          title="This customer’s details are missing"
          message="They can’t be charged until the office checks their record."
        />
      )}
      <StatusNotice visit={visit} />
      {messages.map(message => (
        <Touchable key={message.id} onPress={() => onOpenMessage(message.id)}>
          <Notice
            variant="primary"
            icon={message.read ? MessageSquare : MessageSquareDot}
            title={formatMessageTitle(message, visit.date)}
            message={getMessageText(message)}
          />
        </Touchable>
      ))}
      {accessNotes ? <Notice variant="neutral" icon={KeyRound} message={accessNotes} /> : null}
    </>
  );
}

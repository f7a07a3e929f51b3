import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { EmptyState, IconCircle, useAnnouncement } from '../../../components/ui';
import { getRejectionText, LOCAL_WORK_TEXT } from '../../../utils/rejectionText';

export default function WithdrawnCard({ hasLocalWork }: { hasLocalWork: boolean }): ReactElement {
  const { title, message } = getRejectionText('job_withdrawn');
  useAnnouncement(title);
  return (
    <EmptyState
      picture={<IconCircle icon={CalendarX} variant="warning" size={72} />}
      title={title}
      message={hasLocalWork ? `${message} ${LOCAL_WORK_TEXT}` : message}
    />
  );
}

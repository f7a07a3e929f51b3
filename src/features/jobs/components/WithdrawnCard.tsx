import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { EmptyState, IconCircle, useAnnouncement } from '../../../components/ui';
import { getRejectionText } from '../../../utils/rejectionText';
import { WORK_KEPT_TEXT } from '../jobText';

export default function WithdrawnCard({ hasLocalWork }: { hasLocalWork: boolean }): ReactElement {
  const { title, message } = getRejectionText('job_withdrawn');
  useAnnouncement(title);
  return (
    <EmptyState
      picture={<IconCircle icon={CalendarX} variant="warning" size={72} />}
      title={title}
      message={hasLocalWork ? `${message} ${WORK_KEPT_TEXT}` : message}
    />
  );
}

import type { ReactElement } from 'react';
import { Notice, useAnnouncement } from '../../../components/ui';
import type { Visit } from '../../../domain/documents';
import { useAccountState } from '../../../store/accountStore';
import { selectVisitName } from '../visitText';

/** Persists until the card changes, because a toast would expire while the screen is unwatched. */
export default function RemovedVisitNotice({ visit }: { visit: Visit }): ReactElement {
  const visitName = useAccountState(state => selectVisitName(state, visit.customer_id));
  const message = `The office took ${visitName} off today’s round.`;
  useAnnouncement(message);
  return <Notice variant="warning" message={message} />;
}

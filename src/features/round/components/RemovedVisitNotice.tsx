import type { ReactElement } from 'react';
import { Notice, useAnnouncement } from '../../../components/ui';
import type { Visit } from '../../../domain/documents';
import { useAccountState } from '../../../store/accountStore';
import { selectVisitName } from '../visitText';

/** Stays until the card changes, because the phone may be in a pocket when the visit is removed. */
export default function RemovedVisitNotice({ visit }: { visit: Visit }): ReactElement {
  const visitName = useAccountState(state => selectVisitName(state, visit.customer_id));
  const message = `The office took ${visitName} off today’s round.`;
  useAnnouncement(message);
  return <Notice variant="warning" message={message} />;
}

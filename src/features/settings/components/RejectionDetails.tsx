import type { ReactElement } from 'react';
import { Button, ButtonRow, Notice, Text } from '../../../components/ui';
import type { OutboxItem } from '../../../domain/outbox';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { describeRejection, getRecordablePence } from '../rejections';
import type { OutboxEntry } from '../selectors';

export interface RejectionActions {
  onDiscard: (itemId: string) => void;
  onRecordPayment: (item: OutboxItem<'recordPayment'>, amountPence: number) => unknown;
  onOpenJob: (jobId: string) => void;
}

interface RejectionDetailsProps {
  entry: OutboxEntry;
  actions: RejectionActions;
}

/** Why an item was rejected, and the ways to resolve it. Renders nothing for any other item. */
export default function RejectionDetails({
  entry,
  actions,
}: RejectionDetailsProps): ReactElement | null {
  const formatMoney = useMoneyFormatter();
  const rejection = describeRejection(entry, formatMoney);
  if (!rejection) {
    return null;
  }
  const { item } = entry;
  const { payload } = item;
  const recordablePence = getRecordablePence(entry);

  return (
    <>
      <Notice variant="danger" title={rejection.title} message={rejection.message} />
      {item.kind === 'recordPayment' && item.payload.provider_ref !== null && (
        <Text variant="label" selectable>
          Card reference: {item.payload.provider_ref}
        </Text>
      )}
      <ButtonRow>
        <Button label="Discard" variant="outlined" onPress={() => actions.onDiscard(item.id)} />
        {item.kind === 'recordPayment' && recordablePence > 0 && (
          <Button
            label={`Record ${formatMoney(recordablePence)}`}
            variant="tinted"
            onPress={() => actions.onRecordPayment(item, recordablePence)}
          />
        )}
        {'job_id' in payload && (
          <Button
            label={item.kind === 'completeJob' ? 'Notes and photos' : 'Open job'}
            variant="tinted"
            onPress={() => actions.onOpenJob(payload.job_id)}
          />
        )}
      </ButtonRow>
    </>
  );
}

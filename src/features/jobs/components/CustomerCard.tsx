import type { ReactElement } from 'react';
import CallButton from '../../../components/CallButton';
import { Avatar, Card, ListRow } from '../../../components/ui';
import type { Customer } from '../../../domain/documents';
import { getCustomerName, getPhone, getShortAddress } from '../../../utils/customers';

interface CustomerCardProps {
  customer: Customer | undefined;
  hasCallButton?: boolean;
}

export default function CustomerCard({ customer, hasCallButton }: CustomerCardProps): ReactElement {
  const name = getCustomerName(customer);
  const phone = hasCallButton ? getPhone(customer) : null;

  return (
    <Card variant="flush">
      <ListRow
        title={name}
        subtitle={getShortAddress(customer, 2)}
        leading={<Avatar name={name} />}
        trailing={phone && <CallButton name={name} phone={phone} />}
      />
    </Card>
  );
}

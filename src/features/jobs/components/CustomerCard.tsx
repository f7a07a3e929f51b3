import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Avatar, Card, IconButton, ListRow } from '../../../components/ui';
import type { Customer } from '../../../domain/documents';
import { useExternalApps } from '../../../hooks/useExternalApps';
import { SIZES } from '../../../theme';
import { getCustomerName, getPhone, getShortAddress } from '../../../utils/customers';

interface CustomerCardProps {
  customer: Customer | undefined;
  hasCallButton?: boolean;
}

export default function CustomerCard({ customer, hasCallButton }: CustomerCardProps): ReactElement {
  const { openDialer } = useExternalApps();
  const name = getCustomerName(customer);
  const phone = hasCallButton ? getPhone(customer) : null;

  return (
    <Card variant="flush">
      <ListRow
        title={name}
        subtitle={getShortAddress(customer, 2)}
        leading={<Avatar name={name} />}
        trailing={
          phone && (
            <IconButton
              icon={Phone}
              label={`Call ${name}`}
              variant="tinted"
              size={SIZES.button}
              onPress={() => openDialer(phone)}
            />
          )
        }
      />
    </Card>
  );
}

import { memo, type ReactElement } from 'react';
import PendingBadge from '../../../components/PendingBadge';
import { Avatar, CardSegment, ListRow, Text } from '../../../components/ui';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { useAccountState } from '../../../store/accountStore';
import { selectDocumentSyncStatus } from '../../../store/syncSelectors';
import { getCustomerName, getShortAddress } from '../../../utils/customers';
import type { CustomerBalance } from '../selectors';
import BalanceAgeBadge from './BalanceAgeBadge';

interface BalanceRowProps {
  balance: CustomerBalance;
  isFirst: boolean;
  isLast: boolean;
  onPress: (customerId: string) => void;
}

function BalanceRow({ balance, isFirst, isLast, onPress }: BalanceRowProps): ReactElement {
  const { customer } = balance;
  const formatMoney = useMoneyFormatter();
  const syncStatus = useAccountState(state => selectDocumentSyncStatus(state, customer.id));
  const name = getCustomerName(customer);

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={name}
        subtitle={getShortAddress(customer)}
        leading={<Avatar name={name} />}
        trailing={
          <>
            <Text variant="rowTitle" isTabular>
              {formatMoney(customer.balance_pence)}
            </Text>
            <BalanceAgeBadge balance={balance} />
            <PendingBadge status={syncStatus} />
          </>
        }
        onPress={() => onPress(customer.id)}
      />
    </CardSegment>
  );
}

export default memo(BalanceRow);

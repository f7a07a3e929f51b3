import Check from 'lucide-react-native/icons/check';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import CallButton from '../../../components/CallButton';
import { Badge, Button, Card, Stack, Text } from '../../../components/ui';
import { useExternalApps } from '../../../hooks/useExternalApps';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { useAccountState } from '../../../store/accountStore';
import { SPACING } from '../../../theme';
import { getCustomerName, getPhone, getShortAddress } from '../../../utils/customers';
import { buildReminderText } from '../balanceText';
import type { CustomerBalance } from '../selectors';
import BalanceAgeBadge from './BalanceAgeBadge';

export default function CustomerBalanceCard({
  balance,
}: {
  balance: CustomerBalance;
}): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { openSms } = useExternalApps();
  const profile = useAccountState(state => state.profile);
  const today = useAccountState(state => state.today);
  const { customer } = balance;
  const phone = getPhone(customer);
  const hasBalance = customer.balance_pence > 0;

  return (
    <Card>
      <Stack>
        <Stack direction="row" align="flex-start" gap={SPACING.controlGap} isWrapping>
          <Text variant="secondary" style={styles.address}>
            {getShortAddress(customer, 2)}
          </Text>
          {hasBalance ? (
            <BalanceAgeBadge balance={balance} />
          ) : (
            <Badge label="Paid up" variant="success" icon={Check} />
          )}
        </Stack>
        <Text variant="amount">
          {hasBalance ? `${formatMoney(customer.balance_pence)} owed` : 'Nothing owed'}
        </Text>
      </Stack>
      {phone ? (
        <Stack direction="row" gap={SPACING.controlGap}>
          <Button
            label={hasBalance ? 'Text a reminder' : 'Send a text'}
            icon={MessageSquare}
            variant="tinted"
            onPress={() =>
              openSms(phone, hasBalance ? buildReminderText(balance, profile, today) : undefined)
            }
            style={styles.textButton}
          />
          <CallButton name={getCustomerName(customer)} phone={phone} />
        </Stack>
      ) : (
        <Text variant="secondary">No phone number to text or call. Ask the office to add it.</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  address: { flexGrow: 1, flexBasis: '62%' },
  textButton: { flex: 1 },
});

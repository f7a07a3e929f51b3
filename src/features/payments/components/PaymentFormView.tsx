import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { Button, Icon, Notice, SheetFooter, Stack, Text } from '../../../components/ui';
import type { PaymentMethod } from '../../../domain/documents';
import { useMoneyFormatter, type MoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { useServices } from '../../../services/ServicesContext';
import { useAccountState } from '../../../store/accountStore';
import { selectIsOnline } from '../../../store/syncSelectors';
import { SPACING } from '../../../theme';
import type { PaymentFormState } from '../hooks/usePaymentForm';
import AmountDueCard from './AmountDueCard';
import AmountField from './AmountField';
import MethodPicker from './MethodPicker';

function getSubmitLabel(
  { duePence, amountPence, method }: PaymentFormState,
  formatMoney: MoneyFormatter,
): string {
  if (duePence === 0) {
    return 'Nothing to pay';
  }
  if (amountPence === null) {
    return method === 'card' ? 'Charge card' : `Record ${method}`;
  }
  const amount = formatMoney(amountPence);
  return method === 'card' ? `Charge ${amount} to card` : `Record ${amount} ${method}`;
}

export default function PaymentFormView({ form }: { form: PaymentFormState }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { paymentGateway } = useServices();
  const isOnline = useAccountState(selectIsOnline);
  const methods: PaymentMethod[] = paymentGateway
    ? ['cash', 'transfer', 'card']
    : ['cash', 'transfer'];
  const remainingPence = form.amountPence === null ? 0 : form.duePence - form.amountPence;
  const chargeError = form.chargeError && <Notice variant="danger" {...form.chargeError} />;

  function isMethodUnavailable(method: PaymentMethod): boolean {
    return method === 'card' && !isOnline;
  }

  if (form.due.visitPence + form.due.otherPence === 0) {
    return (
      <>
        {chargeError}
        <Notice
          variant="success"
          icon={Check}
          title="Nothing owed"
          message="They’re all paid up."
        />
      </>
    );
  }
  return (
    <>
      <AmountField
        label="Amount"
        value={form.amountText}
        hint={remainingPence > 0 ? `${formatMoney(remainingPence)} will still be owed.` : null}
        error={form.amountError}
        readOnly={form.isSubmitting}
        onChangeText={form.changeAmount}
      />
      <AmountDueCard
        due={form.due}
        isVisitIncluded={form.isVisitIncluded}
        isDisabled={form.isSubmitting}
        onToggleVisit={form.toggleVisit}
      />
      <MethodPicker
        methods={methods}
        selectedMethod={form.method}
        isMethodDisabled={method => form.isSubmitting || isMethodUnavailable(method)}
        onSelect={form.selectMethod}
      />
      {methods.some(isMethodUnavailable) && (
        <Stack direction="row" gap={SPACING.controlGap}>
          <Icon icon={CloudOff} size={16} color="onSurfaceVariant" />
          <Stack isFlexible>
            <Text variant="secondary">Card needs signal; record cash or transfer.</Text>
          </Stack>
        </Stack>
      )}
      <SheetFooter>
        {chargeError}
        <Button
          label={getSubmitLabel(form, formatMoney)}
          size="large"
          isDisabled={form.duePence === 0 || isMethodUnavailable(form.method)}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </SheetFooter>
    </>
  );
}

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState, type ReactElement } from 'react';
import { Icon, Stack, Text, Touchable } from '../../../components/ui';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { useAccountState } from '../../../store/accountStore';
import { createThemedStyles, RADII, SPACING } from '../../../theme';
import { getCustomerName } from '../../../utils/customers';
import { useUnresolvedCharges, type UnresolvedCharge } from '../hooks/useUnresolvedCharges';
import CustomerSheet from './CustomerSheet';
import ResolveChargeForm from './ResolveChargeForm';

interface ChargeBannerProps {
  charge: UnresolvedCharge;
  onPress: () => void;
}

function ChargeBanner({
  charge: { attempt, providerRef },
  onPress,
}: ChargeBannerProps): ReactElement {
  const styles = useStyles();
  const amount = useMoneyFormatter()(attempt.amount_pence);
  const customer = useAccountState(state => state.documents.customers.get(attempt.customer_id));
  const name = getCustomerName(customer);
  return (
    <Touchable onPress={onPress} style={styles.banner}>
      <Icon icon={CreditCard} color="warning" />
      <Stack isFlexible>
        <Text variant="bodyStrong" color="warning">
          {`${providerRef ? 'Save' : 'Check'} the ${amount} card payment`}
        </Text>
        <Text variant="callout" color="warning">
          {providerRef ? `${name} has paid. Ref ${providerRef}` : `${name} may have paid.`}
        </Text>
      </Stack>
      <Icon icon={ChevronRight} color="warning" />
    </Touchable>
  );
}

/** A banner for each card charge that ended without a stored outcome. Usually renders nothing. */
export default function CardAttemptNotice(): ReactElement {
  const charges = useUnresolvedCharges();
  const [openCharge, setOpenCharge] = useState<UnresolvedCharge | null>(null);

  function handleClose(): void {
    setOpenCharge(null);
  }

  return (
    <>
      {charges.map(charge => (
        <ChargeBanner
          key={charge.paymentId}
          charge={charge}
          onPress={() => setOpenCharge(charge)}
        />
      ))}
      {openCharge && (
        <CustomerSheet
          title="Card payment"
          customerId={openCharge.attempt.customer_id}
          onClose={handleClose}
        >
          <ResolveChargeForm
            charge={openCharge}
            onRecorded={handleClose}
            onDiscarded={handleClose}
          />
        </CustomerSheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    padding: SPACING.gap,
    borderRadius: RADII.control,
    backgroundColor: colors.warningContainer,
  },
}));

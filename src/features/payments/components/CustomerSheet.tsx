import type { ReactElement, ReactNode } from 'react';
import { Sheet } from '../../../components/ui';
import { useAccountState } from '../../../store/accountStore';
import { getCustomerName, getShortAddress } from '../../../utils/customers';
import { joinDetails } from '../../../utils/text';

interface CustomerSheetProps {
  title: string;
  customerId: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet whose subtitle names the customer who is paying. */
export default function CustomerSheet({
  customerId,
  ...sheetProps
}: CustomerSheetProps): ReactElement {
  const customer = useAccountState(state => state.documents.customers.get(customerId));
  const subtitle = joinDetails([
    getCustomerName(customer),
    customer?.address && getShortAddress(customer),
  ]);
  return <Sheet {...sheetProps} subtitle={subtitle} />;
}

import { useMemo } from 'react';
import { buildCustomerQuery } from '../../../domain/queries';
import { useAccountState } from '../../../store/accountStore';
import { useQueries } from '../../../sync/useQueries';
import { getCustomerName, getShortAddress } from '../../../utils/customers';

/** A job arrives before its customer, who must not read as unknown until the server says so. */
export function useCustomerText(customerId: string): { name: string; address: string } {
  const customer = useAccountState(state => state.documents.customers.get(customerId));
  const isCached = customer !== undefined;
  const status = useQueries(
    useMemo(() => (isCached ? [] : [buildCustomerQuery(customerId)]), [isCached, customerId]),
  );

  switch (status) {
    case 'loading':
      return { name: 'Customer details', address: 'Loading…' };
    case 'unavailable':
      return { name: 'Customer details', address: 'Not on this phone yet' };
    default:
      return { name: getCustomerName(customer), address: getShortAddress(customer, 2) };
  }
}

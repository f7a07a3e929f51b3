import type { Customer } from '../domain/documents';
import type { Coordinates } from '../services/device';
import { toDialString } from './linkUrls';

// Each function accepts undefined, because a job or visit can name a customer that is not cached.

export function getCustomerName(customer: Customer | undefined): string {
  return customer?.name.trim() || 'Unknown customer';
}

/** A house number and then a street, as in "14a Old Park Road". */
const NUMBERED_STREET_PATTERN = /^\d\S*\s+\S/;

/** A first line such as "Flat 2" or "Rose Cottage" names no street, so it is joined to the next. */
function getAddressLines(customer: Customer | undefined): string[] {
  const lines = (customer?.address ?? '')
    .split(/[,\n]/)
    .map(line => line.trim())
    .filter(Boolean);
  const [firstLine] = lines;
  return !firstLine || NUMBERED_STREET_PATTERN.test(firstLine)
    ? lines
    : [lines.slice(0, 2).join(', '), ...lines.slice(2)];
}

/** The first `lineCount` lines of the address. */
export function getShortAddress(customer: Customer | undefined, lineCount = 1): string {
  return getAddressLines(customer).slice(0, lineCount).join(', ') || 'No address';
}

/** Names a visit in a sentence: its address, or its customer when there is no address. */
export function getVisitName(customer: Customer | undefined): string {
  return customer?.address ? getShortAddress(customer) : getCustomerName(customer);
}

/** Usually the postcode. Null when the address has only one line. */
export function getLastAddressLine(customer: Customer | undefined): string | null {
  return getAddressLines(customer).slice(1).at(-1) ?? null;
}

export function getCoordinates(customer: Customer | undefined): Coordinates | null {
  if (!customer || customer.lat === null || customer.lng === null) {
    return null;
  }
  return { lat: customer.lat, lng: customer.lng };
}

/** Null when the field is absent or holds no number. */
export function getPhone(customer: Customer | undefined): string | null {
  return customer?.phone && toDialString(customer.phone) ? customer.phone.trim() : null;
}

/** Why Navigate is disabled for this customer, or null when it is enabled. */
export function getNavigationDisabledReason(customer: Customer | undefined): string | null {
  if (!customer?.address) {
    return 'No address, so Navigate is off. Ask the office to add it.';
  }
  return getCoordinates(customer)
    ? null
    : 'No map pin, so Navigate is off. Ask the office to add it.';
}

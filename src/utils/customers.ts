import type { Customer } from '../domain/documents';
import type { Coordinates } from '../services/device';
import { toDialString } from './linkUrls';

// Each function accepts undefined, because a job or visit can name a customer that is not cached.

export function getCustomerName(customer: Customer | undefined): string {
  return customer?.name.trim() || 'Unknown customer';
}

/** The first `lineCount` comma-separated lines of the address. */
export function getShortAddress(customer: Customer | undefined, lineCount = 1): string {
  const lines = (customer?.address ?? '').split(/[,\n]/).map(line => line.trim());
  return lines.filter(Boolean).slice(0, lineCount).join(', ') || 'No address';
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

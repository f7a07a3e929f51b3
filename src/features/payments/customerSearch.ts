import { weakMapMemoize } from 'reselect';
import type { Customer } from '../../domain/documents';

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

function removeAccents(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/./g, letter => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** `normalize` crosses into native code on Hermes, so only non-ASCII runs go through it. */
function toSearchText(text: string): string {
  return text
    .toLowerCase()
    .replace(/['’‘ʼ`´]/g, '')
    .replace(/[^ -~]+/g, removeAccents);
}

/** Computed once for each version of a customer, not for each keystroke. */
const getCustomerSearchText = weakMapMemoize((customer: Customer) =>
  toSearchText(`${customer.name} ${customer.address}`),
);

/** The rows whose customer's name or address contains every word of `query`, in any order. */
export function filterByCustomer<Row extends { customer: Customer }>(
  rows: Row[],
  query: string,
): Row[] {
  const terms = toSearchText(query).match(/[^\s.,-]+/g);
  if (!terms) {
    return rows;
  }
  return rows.filter(({ customer }) => {
    const searchText = getCustomerSearchText(customer);
    return terms.every(term => searchText.includes(term));
  });
}

import { useCallback } from 'react';
import { formatMoney } from '../domain/money';
import { useAccountState } from '../store/accountStore';

export type MoneyFormatter = (amountPence: number) => string;

/** Formats in the currency of the signed-in worker's business. */
export function useMoneyFormatter(): MoneyFormatter {
  const currency = useAccountState(state => state.profile.currency);
  return useCallback(amountPence => formatMoney(amountPence, currency), [currency]);
}

export { getAmountErrorMessage } from './amountText';
export { default as AmountField } from './components/AmountField';
export { default as CardAttemptNotice } from './components/CardAttemptNotice';
export { default as TakePaymentSheet } from './components/TakePaymentSheet';
export { PAYMENT_METHODS } from './paymentMethods';
export { default as BalancesScreen } from './screens/BalancesScreen';
export { default as PaymentHistoryScreen } from './screens/PaymentHistoryScreen';

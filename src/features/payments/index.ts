export { default as BalancesScreen } from './screens/BalancesScreen';
export { default as PaymentHistoryScreen } from './screens/PaymentHistoryScreen';

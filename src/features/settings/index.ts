export { useRejectionToasts } from './hooks/useRejectionToasts';
export { default as SettingsScreen } from './screens/SettingsScreen';

export { default as DaySummaryScreen } from './screens/DaySummaryScreen';
export { default as RoundTodayScreen } from './screens/RoundTodayScreen';
export { default as RunModeScreen } from './screens/RunModeScreen';

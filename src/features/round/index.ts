export { default as MoveVisitsSheet } from './components/MoveVisitsSheet';
export { default as VisitRow } from './components/VisitRow';
export { default as DaySummaryScreen } from './screens/DaySummaryScreen';
export { default as RoundTodayScreen } from './screens/RoundTodayScreen';
export { default as RunModeScreen } from './screens/RunModeScreen';
export { selectVisitRows, type VisitRowData } from './visitRows';

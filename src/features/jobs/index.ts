export { default as JobRow } from './components/JobRow';
export { default as CompleteJobScreen } from './screens/CompleteJobScreen';
export { default as JobDetailScreen } from './screens/JobDetailScreen';
export { default as JobsTodayScreen } from './screens/JobsTodayScreen';
export { default as PhotoViewerScreen } from './screens/PhotoViewerScreen';

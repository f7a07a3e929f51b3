export { getMessageText } from './messageText';
export { default as MessageDetailScreen } from './screens/MessageDetailScreen';
export { default as MessagesScreen } from './screens/MessagesScreen';

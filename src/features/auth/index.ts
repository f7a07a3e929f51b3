export { default as SignInScreen } from './screens/SignInScreen';

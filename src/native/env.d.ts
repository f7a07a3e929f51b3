/** react-native-dotenv inlines these from .env. A value that is not set is empty or undefined. */
declare module '@env' {
  export const FIREBASE_API_KEY: string | undefined;
  export const FIREBASE_PROJECT_ID: string | undefined;
  export const FIREBASE_APP_ID: string | undefined;
  export const GOOGLE_MAPS_ANDROID_KEY: string | undefined;
  export const GOOGLE_MAPS_IOS_KEY: string | undefined;
  export const DEV_SERVER_HOST: string | undefined;
}

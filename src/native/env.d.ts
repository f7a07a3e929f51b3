/** react-native-dotenv inlines these from .env. An empty or absent value is undefined. */
declare module '@env' {
  export const FIREBASE_API_KEY: string | undefined;
  export const FIREBASE_PROJECT_ID: string | undefined;
  export const FIREBASE_APP_ID: string | undefined;
  export const GOOGLE_MAPS_API_KEY: string | undefined;
  export const DEV_SERVER_HOST: string | undefined;
}

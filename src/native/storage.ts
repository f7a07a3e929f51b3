import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** The name identifies the database file. Changing it would orphan users' data. */
export const storage = createAsyncStorage('dayround');

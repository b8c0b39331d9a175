import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// The name is the database's file: changing it would lose what users have stored.
export const storage = createAsyncStorage('transit-card');

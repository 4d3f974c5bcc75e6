import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** Separate databases, so that clearing the app's records leaves the other two intact. */
export const appStorage = createAsyncStorage('app');
export const authStorage = createAsyncStorage('auth');
export const permissionStorage = createAsyncStorage('permissions');

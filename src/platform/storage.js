import {createAsyncStorage} from '@react-native-async-storage/async-storage';

export const appStorage = createAsyncStorage('alcove');

/** Holds what the adapters know about this installation. It is separate so that it outlasts sign-out. */
export const installationStorage = createAsyncStorage('alcove-installation');

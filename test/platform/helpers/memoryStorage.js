import {createAsyncStorage} from '@react-native-async-storage/async-storage/jest';
import {nanoid} from 'nanoid';

export function createMemoryStorage() {
  return createAsyncStorage(nanoid());
}

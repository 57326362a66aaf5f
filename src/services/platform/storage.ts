import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../records/recordStore';

export const deviceStorage: KeyValueStore = createAsyncStorage('flight-sim');

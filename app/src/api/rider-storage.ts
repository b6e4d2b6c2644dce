import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'rider:';

/** One rider's share of the device's storage. */
export class RiderStorage {
  private isClosed = false;

  constructor(private readonly riderId: string) {}

  getItem(key: string): Promise<string | null> {
    return AsyncStorage.getItem(this.qualifyKey(key));
  }

  async setItem(key: string, value: string): Promise<void> {
    if (!this.isClosed) await AsyncStorage.setItem(this.qualifyKey(key), value);
  }

  removeItem(key: string): Promise<void> {
    return AsyncStorage.removeItem(this.qualifyKey(key));
  }

  /** Ignores later writes, so that a delayed one cannot undo a sign-out's clean-up. */
  close(): void {
    this.isClosed = true;
  }

  private qualifyKey(key: string): string {
    return `${KEY_PREFIX}${this.riderId}:${key}`;
  }
}

export async function clearOtherRiders(currentRiderId: string | null): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const staleKeys = keys.filter(
    (key) => key.startsWith(KEY_PREFIX) && key.split(':')[1] !== currentRiderId,
  );
  if (staleKeys.length > 0) await AsyncStorage.multiRemove(staleKeys);
}

import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

const APP_STORE_URL = 'https://apps.apple.com/account/subscriptions';
const GOOGLE_PLAY_URL = 'https://play.google.com/store/account/subscriptions';

export async function openStoreSubscriptions(): Promise<void> {
  await openURL(Platform.OS === 'ios' ? APP_STORE_URL : GOOGLE_PLAY_URL);
}

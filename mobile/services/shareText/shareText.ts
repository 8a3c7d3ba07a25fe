import { Share } from 'react-native';

export function canShareText(): boolean {
  return true;
}

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

import { Share } from 'react-native';

/** The share sheet, where there is one. */
export const shareText: ((message: string) => Promise<unknown>) | undefined = (message) => Share.share({ message });

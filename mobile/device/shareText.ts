import { Share } from 'react-native';

export async function shareText(text: string, title: string): Promise<void> {
  await Share.share({ message: text, title }, { subject: title, dialogTitle: title });
}

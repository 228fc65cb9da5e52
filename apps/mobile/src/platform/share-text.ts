import { Share } from 'react-native';

/** Offers the text to the phone's other apps. Backing out is no error. */
export async function shareText(title: string, text: string): Promise<void> {
  await Share.share({ title, message: text }, { subject: title });
}

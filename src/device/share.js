import Share from 'react-native-share';

export async function shareText(text) {
  await Share.open({ message: text, failOnCancel: false });
}

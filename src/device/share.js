import Share from 'react-native-share';

export async function openShareSheet(content) {
  await Share.open({ ...content, failOnCancel: false });
}

export const shareText = message => openShareSheet({ message });

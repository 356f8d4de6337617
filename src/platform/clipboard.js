import Clipboard from '@react-native-clipboard/clipboard';

export const clipboard = {
  async copyText(text) {
    Clipboard.setString(text);
  },
};

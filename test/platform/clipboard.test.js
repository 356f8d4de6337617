import Clipboard from '@react-native-clipboard/clipboard';
import {clipboard} from '../../src/platform/clipboard.js';

jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));

test('copies text', async () => {
  await clipboard.copyText('K7M2P9XQ4T');

  expect(Clipboard.setString).toHaveBeenCalledWith('K7M2P9XQ4T');
});

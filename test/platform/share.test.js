import Share from 'react-native-share';
import {share} from '../../src/platform/share.js';

jest.mock('react-native-share', () => ({open: jest.fn()}));

test('shares text', async () => {
  Share.open.mockResolvedValue({success: true});

  expect(await share.shareText('Join me')).toEqual({status: 'success'});
  expect(Share.open).toHaveBeenLastCalledWith({message: 'Join me', failOnCancel: false});
});

test('shares a file by its URI', async () => {
  Share.open.mockResolvedValue({success: true});

  await share.shareFile({path: '/cache/My export.zip', mimeType: 'application/zip'});

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/My%20export.zip',
    type: 'application/zip',
    failOnCancel: false,
  });
});

test('reports a dismissed share sheet', async () => {
  Share.open.mockResolvedValue({success: false, dismissedAction: true});

  expect(await share.shareText('Join me')).toEqual({status: 'cancelled'});
});

test('rejects when the library fails', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));

  await expect(share.shareText('Join me')).rejects.toThrow('not_available');
});

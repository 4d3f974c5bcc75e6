import Share from 'react-native-share';
import {shareSheet} from '../../../lib/Platform/Native/shareSheet';

jest.mock('react-native-share', () => ({open: jest.fn()}));

test('shares a large file with non-ASCII text unchanged', async () => {
  const content = 'Zoë,🎉,中文\r\n'.repeat(20_000);

  await shareSheet.shareFile({
    fileName: 'activity.csv',
    mimeType: 'text/csv',
    content,
  });

  expect(jest.mocked(Share.open).mock.calls[0]![0]).toMatchObject({
    urls: [`data:text/csv;base64,${Buffer.from(content).toString('base64')}`],
    filenames: ['activity.csv'],
  });
});

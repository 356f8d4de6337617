import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {documentPicker} from '../../src/platform/documentPicker.js';
import {fileSystem} from '../../src/platform/fileSystem.js';
import {setOperatingSystem} from './helpers/operatingSystem.js';

jest.mock('react-native-fs', () => require('./helpers/reactNativeFsMock.js'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  types: {allFiles: 'public.item'},
  isErrorWithCode: error => 'code' in error,
  isKnownType: ({value}) => ({UTType: value === 'text/calendar' ? 'com.apple.ical.ics' : null}),
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const OPTIONS = {mimeTypes: ['text/calendar']};
const path = `${fileSystem.cacheDirectory}/copy/document`;

beforeEach(async () => {
  await fileSystem.writeText(path, 'BEGIN');
  pick.mockResolvedValue([{uri: 'content://documents/1', name: '../Work.ics', size: null}]);
  keepLocalCopy.mockResolvedValue([{status: 'success', localUri: `file://${path}`}]);
});

test('returns a local copy with its measured size', async () => {
  expect(await documentPicker.pickFile(OPTIONS)).toEqual({
    status: 'success',
    path,
    name: '../Work.ics',
    byteCount: 5,
  });
});

test("keeps the user's file name out of the copy's path", async () => {
  await documentPicker.pickFile(OPTIONS);

  expect(keepLocalCopy.mock.lastCall[0].files[0].fileName).toBe('document');
});

test.each([
  ['ios', 'com.apple.ical.ics'],
  ['android', 'text/calendar'],
])('filters on %s by %s', async (operatingSystem, expectedType) => {
  setOperatingSystem(operatingSystem);

  await documentPicker.pickFile(OPTIONS);

  expect(pick).toHaveBeenLastCalledWith({type: [expectedType]});
});

test('reports a cancelled choice', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await documentPicker.pickFile(OPTIONS)).toEqual({status: 'cancelled'});
});

test('rejects a failed copy, on which the library resolves', async () => {
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'no space'}]);

  await expect(documentPicker.pickFile(OPTIONS)).rejects.toThrow('no space');
});

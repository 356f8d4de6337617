import {seedUser} from '../../../dev/factories/users.js';
import {pressControl, screen} from '../../helpers/actions.js';
import {launchApp} from '../../helpers/device.jsx';

afterEach(() => jest.restoreAllMocks());

test('offers Retry when storage cannot be read at launch', async () => {
  const preparePlatform = ({storage}) =>
    jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('disk I/O error'));
  const {storage} = await launchApp({user: await seedUser(), preparePlatform});
  await screen.findByText("Can't open your planner");

  storage.getAllKeys.mockRestore();
  await pressControl('Retry');

  expect(await screen.findByText('Create a circle')).toBeOnTheScreen();
});

test('offers Retry after a rendering error', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const {platform} = await launchApp({
    preparePlatform: ({region}) =>
      jest.spyOn(region, 'getSettings').mockReturnValue({timeZone: 'Mars/Olympus'}),
  });
  await screen.findByText('Something went wrong');

  platform.region.getSettings.mockRestore();
  await pressControl('Retry');

  expect(await screen.findByText('Get started')).toBeOnTheScreen();
});

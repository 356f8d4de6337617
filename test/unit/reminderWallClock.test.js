import {getReminderWallClock} from '../../src/domain/reminders.js';

test("reads a repeating reminder in the phone's zone when its own zone is unknown", () => {
  const reminder = {repeat: 'daily', timeZone: 'Mars/Olympus', fireAt: '2027-03-10T18:00:00.000Z'};

  expect(getReminderWallClock(reminder, 'Europe/Berlin')).toEqual({
    date: '2027-03-10',
    time: '19:00',
  });
});

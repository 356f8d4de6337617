import merge from 'lodash/merge.js';
import common from './common.json';
import account from './account.json';
import albums from './albums.json';
import auth from './auth.json';
import availability from './availability.json';
import blocks from './blocks.json';
import calendar from './calendar.json';
import calendarFiles from './calendarFiles.json';
import chat from './chat.json';
import circles from './circles.json';
import events from './events.json';
import home from './home.json';
import invites from './invites.json';
import journal from './journal.json';
import library from './library.json';
import lists from './lists.json';
import lock from './lock.json';
import notifications from './notifications.json';
import reminders from './reminders.json';
import requests from './requests.json';
import search from './search.json';
import settings from './settings.json';
import sharedItems from './sharedItems.json';
import trackers from './trackers.json';

// Each file holds one feature's section, and may add to the shared `errors` and `validation` sections.
export default merge(
  {},
  common,
  account,
  albums,
  auth,
  availability,
  blocks,
  calendar,
  calendarFiles,
  chat,
  circles,
  events,
  home,
  invites,
  journal,
  library,
  lists,
  lock,
  notifications,
  reminders,
  requests,
  search,
  settings,
  sharedItems,
  trackers,
);

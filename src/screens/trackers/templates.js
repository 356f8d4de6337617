import {t} from '../../locales/i18n.js';

export const BLANK_TRACKER = {
  name: '',
  kind: 'count',
  unit: null,
  target: null,
  period: 'day',
  icon: 'check',
  color: 'teal',
};

export const TRACKER_TEMPLATES = [
  {
    name: t('trackers.templates.water.name'),
    unit: t('trackers.templates.water.unit'),
    target: 8,
    icon: 'drink',
  },
  {
    name: t('trackers.templates.exercise.name'),
    kind: 'yesno',
    target: 3,
    period: 'week',
    icon: 'energy',
    color: 'rose',
  },
  {name: t('trackers.templates.mood.name'), kind: 'scale', icon: 'mood', color: 'amber'},
  {
    name: t('trackers.templates.sleep.name'),
    kind: 'number',
    unit: t('trackers.templates.sleep.unit'),
    target: 7.5,
    icon: 'sleep',
    color: 'blue',
  },
  {
    name: t('trackers.templates.reading.name'),
    kind: 'yesno',
    target: 1,
    icon: 'book',
    color: 'violet',
  },
].map(fields => ({...BLANK_TRACKER, ...fields}));

import isEqual from 'lodash/isEqual.js';
import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import {MINUTE_MS} from '../../functions/shared/dates.js';
import {toWallClock} from '../../functions/shared/timeZones.js';
import {createDateFormatter} from '../locales/dateFormatter.js';
import {usePlatform} from './platform.js';

const NowContext = createContext(null);
const RegionContext = createContext(null);
const DateFormatterContext = createContext(null);

/** Reads the time and the phone's region settings again each minute and on entering the foreground. */
export function ClockProvider({children}) {
  const {appState, region} = usePlatform();
  const [nowMs, setNowMs] = useState(Date.now);
  const [settings, setSettings] = useState(() => region.getSettings());

  useEffect(() => {
    let timer;
    function refreshClock() {
      const nextSettings = region.getSettings();
      setSettings(current => (isEqual(current, nextSettings) ? current : nextSettings));
      setNowMs(Date.now());
      scheduleRefresh();
    }
    function scheduleRefresh() {
      clearTimeout(timer);
      timer = setTimeout(refreshClock, MINUTE_MS - (Date.now() % MINUTE_MS));
    }

    scheduleRefresh();
    const unsubscribe = appState.subscribe(state => state === 'active' && refreshClock());
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appState, region]);

  const today = toWallClock(nowMs, settings.timeZone).date;
  const regionValue = useMemo(() => ({...settings, today}), [settings, today]);
  const dateFormatter = useMemo(() => createDateFormatter(regionValue), [regionValue]);

  return (
    <RegionContext value={regionValue}>
      <DateFormatterContext value={dateFormatter}>
        <NowContext value={nowMs}>{children}</NowContext>
      </DateFormatterContext>
    </RegionContext>
  );
}

/** Returns the time, and renders again each minute. */
export function useNowMs() {
  return useContext(NowContext);
}

/** Returns `{today, timeZone, locale, uses24HourClock, weekStartsOn}`. Screens take the last from `useWeekStartsOn`. */
export function useRegion() {
  return useContext(RegionContext);
}

export function useDateFormatter() {
  return useContext(DateFormatterContext);
}

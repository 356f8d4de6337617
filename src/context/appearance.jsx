import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import {Appearance, StyleSheet, useColorScheme} from 'react-native';
import {COLORS_BY_SCHEME} from '../theme.js';
import {usePlatform} from './platform.js';

const APPEARANCE_STORAGE_KEY = 'device/appearance';

const AppearanceContext = createContext(null);

export function AppearanceProvider({children}) {
  const {storage} = usePlatform();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [appearance, setAppearance] = useState('system');

  useEffect(() => {
    storage
      .getItem(APPEARANCE_STORAGE_KEY)
      .then(storedValue => setAppearance(storedValue ?? 'system'));
  }, [storage]);

  // Native views, such as Android's date and time dialogs, otherwise keep the system's colour scheme.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  const value = useMemo(
    () => ({
      appearance,
      colorScheme: appearance === 'system' ? systemScheme : appearance,
      saveAppearance(nextAppearance) {
        setAppearance(nextAppearance);
        return storage.setItem(APPEARANCE_STORAGE_KEY, nextAppearance);
      },
    }),
    [appearance, storage, systemScheme],
  );

  return <AppearanceContext value={value}>{children}</AppearanceContext>;
}

/** Returns `appearance` (system, light or dark), the resulting `colorScheme`, and `saveAppearance`. */
export function useAppearance() {
  return useContext(AppearanceContext);
}

export function useColors() {
  return COLORS_BY_SCHEME[useAppearance().colorScheme];
}

/** Returns a hook that gives the style sheet of `buildStyles(colors)` for the current colour scheme. */
export function createThemedStyles(buildStyles) {
  const styleSheets = {};
  return function useStyles() {
    const {colorScheme} = useAppearance();
    styleSheets[colorScheme] ??= StyleSheet.create(buildStyles(COLORS_BY_SCHEME[colorScheme]));
    return styleSheets[colorScheme];
  };
}

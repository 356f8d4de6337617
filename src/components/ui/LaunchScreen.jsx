import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n.js';
import LinePattern from '../../assets/LinePattern.jsx';
import Logo from '../../assets/Logo.jsx';
import Screen from './Screen.jsx';

/** Continues the native launch screen while the cache loads. */
export default function LaunchScreen() {
  return (
    <Screen background="brand">
      <LinePattern />
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.logo}>
        <Logo />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});

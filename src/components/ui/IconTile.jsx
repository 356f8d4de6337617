import {StyleSheet, View} from 'react-native';
import {useColors} from '../../context/appearance.jsx';
import {getTint} from '../../theme.js';
import Icon from './Icon.jsx';

export default function IconTile({icon, color = 'private', size = 40}) {
  const colors = useColors();
  return (
    <View
      style={[styles.tile, {width: size, height: size, backgroundColor: getTint(colors[color])}]}>
      <Icon icon={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center', borderRadius: 12},
});

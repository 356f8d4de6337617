import {StyleSheet, View} from 'react-native';
import {useColors} from '../../context/appearance.jsx';
import {getTint} from '../../theme.js';
import Icon from './Icon.jsx';

export default function IconTile({icon, color = 'private'}) {
  const colors = useColors();
  return (
    <View style={[styles.tile, {backgroundColor: getTint(colors[color])}]}>
      <Icon icon={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: 12},
});

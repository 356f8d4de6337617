import {Switch} from 'react-native';
import {useColors} from '../../context/appearance.jsx';
import Row from './Row.jsx';

export default function SwitchRow({value, onValueChange, disabled, ...rowProps}) {
  const colors = useColors();
  return (
    <Row
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          disabled={disabled}
          onValueChange={onValueChange}
          trackColor={{false: colors.switchTrack, true: colors.success}}
          thumbColor={colors.onHeader}
        />
      }
    />
  );
}

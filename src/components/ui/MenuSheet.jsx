import {View} from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/esm/CheckIcon.js';
import Icon from './Icon.jsx';
import Row from './Row.jsx';
import Sheet from './Sheet.jsx';

/** `options` is a list of `{label, subtitle, icon, leading, isDestructive, isSelected}`. */
export default function MenuSheet({title, subtitle, options, onSelect}) {
  return (
    <Sheet title={title} subtitle={subtitle}>
      <View>
        {options.map((option, index) => (
          <Row
            key={index}
            role={option.isSelected === undefined ? 'button' : 'radio'}
            aria-checked={option.isSelected}
            icon={option.icon}
            leading={option.leading}
            title={option.label}
            subtitle={option.subtitle}
            color={option.isDestructive ? 'danger' : 'text'}
            trailing={
              option.isSelected ? <Icon icon={CheckIcon} color="success" strokeWidth={2.2} /> : null
            }
            onPress={() => onSelect(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}

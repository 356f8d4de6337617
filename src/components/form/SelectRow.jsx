import {useOverlays} from '../../hooks/useOverlays.jsx';
import Row from '../ui/Row.jsx';

/** A row that shows `value` and opens a sheet of `values`. `formatValue` gives the label of each. */
export default function SelectRow({value, values, formatValue, onChange, ...rowProps}) {
  const {showMenu} = useOverlays();

  function handlePress() {
    showMenu({
      title: rowProps.title,
      options: values.map(option => ({
        label: formatValue(option),
        isSelected: option === value,
        onPress: () => onChange(option),
      })),
    });
  }

  return <Row {...rowProps} value={formatValue(value)} onPress={onChange && handlePress} />;
}

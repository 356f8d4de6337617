import {useState} from 'react';
import {useAppearance, useColors} from '../../context/appearance.jsx';
import {useRegion} from '../../context/clock.jsx';
import {usePlatform} from '../../context/platform.js';
import {t} from '../../locales/i18n.js';
import Button from '../ui/Button.jsx';
import Sheet from '../ui/Sheet.jsx';

/** The platform's picker: Android's own dialog, or iOS's inline view inside a sheet. */
export default function DateTimeDialog({
  title,
  value: initialValue,
  variant = 'calendar',
  onResult,
  ...options
}) {
  const {isInline, Picker} = usePlatform().dateTimePicker;
  const {uses24HourClock, weekStartsOn} = useRegion();
  const {colorScheme} = useAppearance();
  const colors = useColors();
  const [value, setValue] = useState(initialValue);

  const picker = (
    <Picker
      value={value}
      variant={variant}
      uses24HourClock={uses24HourClock}
      weekStartsOn={weekStartsOn}
      colorScheme={colorScheme}
      accentColor={colors.primary}
      textColor={colors.text}
      onChange={isInline ? setValue : onResult}
      onDismiss={() => onResult()}
      {...options}
    />
  );
  if (!isInline) {
    return picker;
  }
  return (
    <Sheet
      title={title}
      footer={<Button label={t('common.done')} onPress={() => onResult(value)} />}>
      {picker}
    </Sheet>
  );
}

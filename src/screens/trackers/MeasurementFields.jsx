import {useFormikContext} from 'formik';
import TextField from '../../components/form/TextField.jsx';
import Card from '../../components/ui/Card.jsx';
import ChipRow from '../../components/ui/ChipRow.jsx';
import ChoiceChip from '../../components/ui/ChoiceChip.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import Text from '../../components/ui/Text.jsx';
import {hasUnit, PERIOD_DAY_COUNTS, TRACKER_KINDS} from '../../domain/trackers.js';
import {t} from '../../locales/i18n.js';

function ChoiceField({name, label, options, formatOption}) {
  const {values, setFieldValue} = useFormikContext();
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {options.map(option => (
        <ChoiceChip
          key={option}
          label={formatOption(option)}
          color={values.color}
          background="fill"
          isSelected={option === values[name]}
          onPress={() => setFieldValue(name, option)}
        />
      ))}
    </ChipRow>
  );
}

/** Edits the Formik fields `kind`, `unit`, `period` and `target`, and hides those that the kind does not use. */
export default function MeasurementFields({isKindFixed}) {
  const {kind, period, target} = useFormikContext().values;
  const isYesNo = kind === 'yesno';
  return (
    <>
      <SectionHeader title={t('trackers.kind')} />
      <Card>
        <ChoiceField
          name="kind"
          label={t('trackers.kind')}
          options={isKindFixed ? [kind] : TRACKER_KINDS}
          formatOption={option => t(`trackers.kinds.${option}`)}
        />
        <Text variant="caption" color="textMuted">
          {t(isKindFixed ? 'trackers.kindFixed' : `trackers.kindHints.${kind}`)}
        </Text>
        {hasUnit(kind) && (
          <TextField
            name="unit"
            label={t('trackers.unit')}
            placeholder={t(`trackers.unitPlaceholders.${kind}`)}
            autoCapitalize="none"
          />
        )}
      </Card>
      <SectionHeader title={t('trackers.goal')} />
      <Card>
        <ChoiceField
          name="period"
          label={t('trackers.goal')}
          options={Object.keys(PERIOD_DAY_COUNTS)}
          formatOption={option => t(`trackers.periods.${option}`)}
        />
        {(!isYesNo || period === 'week') && (
          <TextField
            name="target"
            label={t(`trackers.targetLabels.${isYesNo ? kind : period}`)}
            placeholder={isYesNo ? '1' : t('trackers.targetPlaceholder')}
            inputMode={kind === 'number' ? 'decimal' : 'numeric'}
          />
        )}
        {!isYesNo && !target && (
          <Text variant="caption" color="textMuted">
            {t('trackers.noTargetHint')}
          </Text>
        )}
      </Card>
    </>
  );
}

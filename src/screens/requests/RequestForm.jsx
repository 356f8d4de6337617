import {useNavigation} from '@react-navigation/native';
import EyeIcon from 'react-native-heroicons/outline/esm/EyeIcon.js';
import {useSelector} from 'react-redux';
import {addDays} from '../../../functions/shared/dates.js';
import FormScreen from '../../components/form/FormScreen.jsx';
import TitleField from '../../components/form/TitleField.jsx';
import ChipRow from '../../components/ui/ChipRow.jsx';
import ChoiceChip from '../../components/ui/ChoiceChip.jsx';
import InlineMessage from '../../components/ui/InlineMessage.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import {useRegion} from '../../context/clock.jsx';
import {useSession} from '../../context/session.js';
import {createTimedSpan} from '../../domain/timeSpans.js';
import {useEditorForm} from '../../hooks/useForm.js';
import {t} from '../../locales/i18n.js';
import {createRequest} from '../../services/requests.js';
import {selectOtherMembers} from '../../store/circles.js';
import SuggestedTimes from '../availability/SuggestedTimes.jsx';
import ConflictStatus from './ConflictStatus.jsx';
import {requestFormSchema} from './formSchemas.js';
import InviteeField from './InviteeField.jsx';
import ProposalFields from './ProposalFields.jsx';

const DEFAULT_START_TIME = '19:00';

/** `circles` are the circles to choose from, the default first. */
export default function RequestForm({
  circles,
  initialFields,
  initialDate,
  initialTime = DEFAULT_START_TIME,
}) {
  const navigation = useNavigation();
  const session = useSession();
  const {timeZone, today} = useRegion();

  function getAudienceValues({id}) {
    return {
      circleId: id,
      inviteeIds: selectOtherMembers(session.store.getState(), id).map(({userId}) => userId),
    };
  }

  function getDefaultSpan({defaultDurationMinutes}) {
    return createTimedSpan({
      date: initialDate ?? addDays(today, 1),
      time: initialTime,
      durationMinutes: defaultDurationMinutes,
      timeZone,
    });
  }

  const form = useEditorForm({
    schema: requestFormSchema,
    initialValues: {
      title: '',
      note: '',
      place: '',
      lat: null,
      lng: null,
      ...getAudienceValues(circles[0]),
      ...getDefaultSpan(circles[0]),
      ...initialFields,
    },
    onSubmit: values =>
      navigation.replace('RequestDetail', {requestId: createRequest(session, values)}),
  });
  const {values} = form;
  const selectedCircle = circles.find(circle => circle.id === values.circleId);
  const members = useSelector(state => selectOtherMembers(state, values.circleId));

  function handleCircleChange(circle) {
    const defaultSpan = selectedCircle && getDefaultSpan(selectedCircle);
    const isSpanUnedited = values.start === defaultSpan?.start && values.end === defaultSpan?.end;
    form.setValues({
      ...values,
      ...getAudienceValues(circle),
      ...(isSpanUnedited && getDefaultSpan(circle)),
    });
  }

  return (
    <FormScreen
      form={form}
      title={t('requests.newTitle')}
      subtitle={selectedCircle?.name}
      status={<ConflictStatus proposal={values} />}
      submitLabel={t('requests.send')}>
      <TitleField
        label={t('requests.titleLabel')}
        placeholder={t('requests.titlePlaceholder')}
        autoFocus={!initialFields.title}
      />
      {(circles.length > 1 || !selectedCircle) && (
        <>
          <SectionHeader title={t('requests.whichCircle')} />
          <ChipRow role="radiogroup" aria-label={t('requests.whichCircle')}>
            {circles.map(circle => (
              <ChoiceChip
                key={circle.id}
                label={circle.name}
                color={circle.color}
                isSelected={circle === selectedCircle}
                onPress={() => handleCircleChange(circle)}
              />
            ))}
          </ChipRow>
        </>
      )}
      <InviteeField members={members} />
      {selectedCircle && (
        <SuggestedTimes circleId={values.circleId} participantIds={values.inviteeIds} />
      )}
      <ProposalFields />
      {selectedCircle && (
        <InlineMessage icon={EyeIcon}>
          {t('requests.visibleToCircle', {name: selectedCircle.name})}
        </InlineMessage>
      )}
    </FormScreen>
  );
}

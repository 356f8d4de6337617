import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {getAnswer} from '../../../functions/shared/requests.js';
import Button from '../../components/ui/Button.jsx';
import ButtonRow from '../../components/ui/ButtonRow.jsx';
import Footer from '../../components/ui/Footer.jsx';
import Text from '../../components/ui/Text.jsx';
import {t} from '../../locales/i18n.js';
import {selectUserId} from '../../store/users.js';
import ConflictStatus from './ConflictStatus.jsx';
import {useAnswerActions} from './useAnswerActions.jsx';

/** The answers that a participant can still give to the open `request`. */
export default function AnswerFooter({request}) {
  const userId = useSelector(selectUserId);
  const {handleConfirm, handleCounter, handleDecline} = useAnswerActions(request);
  const answer = getAnswer(request, userId);

  if (request.currentProposal.authorId === userId) {
    return (
      <Footer>
        <Button
          variant="secondary"
          label={t('requests.proposalForm.revision.title')}
          onPress={handleCounter}
        />
      </Footer>
    );
  }
  return (
    <Footer>
      {answer !== 'pending' && (
        <Text variant="captionStrong" color="textMuted" align="center">
          {t(`requests.ownAnswer.${answer}`)}
        </Text>
      )}
      {answer !== 'confirm' && (
        <ConflictStatus
          proposal={request.currentProposal}
          requestId={request.id}
          style={styles.status}
        />
      )}
      {answer !== 'confirm' && <Button label={t('requests.confirm')} onPress={handleConfirm} />}
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          label={t('requests.counter')}
          onPress={handleCounter}
        />
        {answer !== 'decline' && (
          <Button
            isCompact
            variant="dangerSecondary"
            label={t('requests.decline')}
            onPress={handleDecline}
          />
        )}
      </ButtonRow>
    </Footer>
  );
}

const styles = StyleSheet.create({
  status: {justifyContent: 'center'},
});

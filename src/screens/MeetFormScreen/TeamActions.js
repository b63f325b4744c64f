import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { ActionButton, Row, TextDialog, useI18n } from '../../components';
import { getMaxLength, listUnique, validateTextLength } from '../../domain';
import { addOpponent } from '../../redux';

/** Adds teams that are not on the roster yet. `onChange` receives the new `selectedTeamIds`. */
export default function TeamActions({ selectedTeamIds, onChange }) {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isAddingOpponent, setIsAddingOpponent] = useState(false);

  function validateName(text) {
    const errorKey = validateTextLength('schools', 'name', text);
    return errorKey && t(errorKey, { maxLength: getMaxLength('schools', 'name') });
  }

  function saveOpponent(text) {
    const opponentTeamIds = dispatch(addOpponent({ text, selectedTeamIds }, t));
    onChange(listUnique([...selectedTeamIds, ...opponentTeamIds]));
  }

  return (
    <Row wraps>
      <ActionButton
        grows
        emphasis="tonal"
        icon="plus"
        label={t('meetForm.addOpponent')}
        onPress={() => setIsAddingOpponent(true)}
      />
      <ActionButton
        grows
        emphasis="tonal"
        icon="plus"
        label={t('add.teams')}
        onPress={() => navigation.push('TeamForm')}
      />
      {isAddingOpponent && (
        <TextDialog
          title={t('meetForm.addOpponent')}
          label={t('meetForm.opponentName')}
          hint={t('meetForm.opponentHint')}
          initialText=""
          validateText={validateName}
          onSave={saveOpponent}
          onDismiss={() => setIsAddingOpponent(false)}
        />
      )}
    </Row>
  );
}

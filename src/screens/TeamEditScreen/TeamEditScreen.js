import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import {
  ActionButton,
  HeaderScore,
  LeaveGuard,
  Screen,
  ScrollBody,
  useI18n,
  useTables,
} from '../../components';
import { formatTeamName } from '../../domain';

/**
 * A form that changes the total of the team `teamId`, and shows the resulting `total` as it is typed.
 * `onSave` returns false if the input is invalid. `removeAction` is `{ label, onPress }`.
 */
export default function TeamEditScreen({
  title,
  teamId,
  total,
  hasChanges,
  removeAction,
  footerControls,
  onSave,
  children,
}) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const tables = useTables('teams', 'schools');
  const isClosingRef = useRef(false);

  function closeScreen() {
    isClosingRef.current = true;
    navigation.goBack();
  }

  function saveAndClose() {
    if (!isClosingRef.current && onSave()) closeScreen();
  }

  function removeAndClose() {
    if (isClosingRef.current) return;
    removeAction.onPress();
    closeScreen();
  }

  return (
    <Screen
      title={title}
      subtitle={formatTeamName(tables.teams[teamId], tables)}
      headerContent={<HeaderScore label={t('teamResults.teamTotal')} value={total} />}
      footer={
        <>
          {footerControls}
          <ActionButton grows label={t('common.save')} onPress={saveAndClose} />
        </>
      }
    >
      <ScrollBody hasInputs>
        {children}
        {removeAction && (
          <ActionButton
            emphasis="text"
            icon="delete-outline"
            label={removeAction.label}
            onPress={removeAndClose}
          />
        )}
      </ScrollBody>
      <LeaveGuard
        title={t('leave.formTitle')}
        message={t('leave.formMessage')}
        shouldConfirm={() => hasChanges && !isClosingRef.current}
      />
    </Screen>
  );
}

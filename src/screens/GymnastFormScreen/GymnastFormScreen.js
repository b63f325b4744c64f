import { useRef, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { AppDialog, ScrollBody, useDoubleTapGuard, useI18n, useRowForm } from '../../components';
import {
  formatGymnastName,
  formatTeamAndLevel,
  getOnlyItem,
  getToday,
  matchesFields,
} from '../../domain';
import {
  editEntry,
  selectEntry,
  selectGymnastHistory,
  selectMeets,
  selectTables,
  selectTeams,
  showNoticeWhenStored,
} from '../../redux';
import FormScreen from '../FormScreen/FormScreen';
import GymnastFields from './GymnastFields';

const PERSONAL_FIELDS = { firstName: '', lastName: '', birthYear: '' };

export default function GymnastFormScreen({ navigation, route: { params = {} } }) {
  const { t } = useI18n();
  const tables = useSelector(selectTables);
  const store = useStore();
  const dispatch = useDispatch();
  const { isDoubleTap } = useDoubleTapGuard();
  const onlyTeam = getOnlyItem(useSelector(selectTeams));
  const history = useSelector((state) => params.id && selectGymnastHistory(state, params.id));
  const [outdatedMeets, setOutdatedMeets] = useState([]);
  const hasAddedRef = useRef(false);

  const team = tables.teams[params.teamId] ?? onlyTeam;
  const form = useRowForm('gymnasts', params.id, {
    ...PERSONAL_FIELDS,
    teamId: team?.id,
    levelId: undefined,
    gender: team?.gender === 'M' ? 'M' : 'F',
  });
  const affiliation = { teamId: form.values.teamId, levelId: form.values.levelId };

  const isBlankAfterAdding = () =>
    hasAddedRef.current && matchesFields(form.values, PERSONAL_FIELDS);

  /** Her meets from today on whose entries record another team or level. */
  function listOutdatedMeets() {
    if (form.isNew || matchesFields(tables.gymnasts[params.id], affiliation)) return [];
    const state = store.getState();
    return selectMeets(state).filter((meet) => {
      if (meet.date < getToday()) return false;
      const entry = selectEntry(state, meet.id, params.id);
      return entry.isStored && !matchesFields(entry, affiliation);
    });
  }

  function saveGymnast() {
    if (isDoubleTap()) return;
    const meets = listOutdatedMeets();
    if (!isBlankAfterAdding() && !form.saveValues()) return;
    if (meets.length > 0) setOutdatedMeets(meets);
    else navigation.goBack();
  }

  function saveAndAddAnother() {
    if (isBlankAfterAdding() || !form.saveValues()) return;
    hasAddedRef.current = true;
    dispatch(
      showNoticeWhenStored({
        messageKey: 'notices.added',
        params: { name: formatGymnastName(form.values) },
      }),
    );
    form.resetFields(PERSONAL_FIELDS);
    form.focusField('firstName');
  }

  function closeDialog() {
    setOutdatedMeets([]);
    navigation.goBack();
  }

  function updateOutdatedMeets() {
    for (const meet of outdatedMeets) {
      dispatch(editEntry(meet.id, params.id, { fields: affiliation }));
    }
    closeDialog();
  }

  return (
    <FormScreen
      form={form}
      secondaryAction={form.isNew && { label: t('forms.saveAndAdd'), onPress: saveAndAddAnother }}
      onSave={saveGymnast}
    >
      <ScrollBody hasInputs>
        <GymnastFields form={form} hasScores={history?.length > 0} />
      </ScrollBody>
      {outdatedMeets.length > 0 && (
        <AppDialog
          title={t('forms.updateMeetsTitle', {
            meets: outdatedMeets.map((meet) => meet.name).join(', '),
          })}
          message={t('forms.updateMeetsMessage', {
            affiliation: formatTeamAndLevel(affiliation, tables, t),
          })}
          dismissLabel={t('forms.leaveMeets')}
          confirmAction={{ label: t('forms.updateMeets'), onPress: updateOutdatedMeets }}
          onDismiss={closeDialog}
        />
      )}
    </FormScreen>
  );
}

import { useRef, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import {
  ScrollBody,
  UpdateMeetsDialog,
  useDoubleTapGuard,
  useI18n,
  useRowForm,
} from '../../components';
import {
  formatGymnastName,
  formatTeamAndLevel,
  getOnlyItem,
  getToday,
  matchesFields,
  normalizeName,
  validateGymnastWithTeam,
} from '../../domain';
import {
  followSecondGymnast,
  saveGymnastWithTeam,
  selectGymnast,
  selectGymnastHistory,
  selectOutdatedMeets,
  selectSchools,
  selectTables,
  selectTeams,
  showNoticeWhenStored,
  updateOutdatedMeets,
} from '../../redux';
import FormScreen from '../FormScreen/FormScreen';
import GymnastFields from './GymnastFields';

const PERSONAL_FIELDS = { firstName: '', lastName: '', birthYear: '' };

const NEW_TEAM_FIELDS = { schoolName: '', teamName: '' };

const hasDefaultName = ({ name, gender }, t) =>
  gender !== 'Mixed' && name === t(`firstSteps.defaultTeamNames.${gender}`);

/** Saves a school and a team with the gymnast. A blank team name means "Girls" or "Boys". */
function createGymnastWithTeamAdapter(t) {
  const fillTeamName = (values) => ({
    ...values,
    teamName: normalizeName(values.teamName) || t(`firstSteps.defaultTeamNames.${values.gender}`),
  });
  return {
    validateValues: (values, tables) => validateGymnastWithTeam(fillTeamName(values), tables),
    createSaveThunk: (values) => saveGymnastWithTeam(fillTeamName(values)),
  };
}

export default function GymnastFormScreen({ navigation, route: { params = {} } }) {
  const { t } = useI18n();
  const tables = useSelector(selectTables);
  const store = useStore();
  const dispatch = useDispatch();
  const { isDoubleTap } = useDoubleTapGuard();
  const onlyTeam = getOnlyItem(useSelector(selectTeams));
  const history = useSelector((state) => params.id && selectGymnastHistory(state, params.id));
  const [outdatedMeets, setOutdatedMeets] = useState([]);
  const hasSchools = useSelector((state) => selectSchools(state).length > 0);
  // State, so that the fields do not change while the screen closes after the save.
  const [createsTeam, setCreatesTeam] = useState(!hasSchools);
  const hasAddedRef = useRef(false);

  const team = tables.teams[params.teamId] ?? onlyTeam;
  const form = useRowForm(
    'gymnasts',
    params.id,
    {
      ...PERSONAL_FIELDS,
      ...(createsTeam && NEW_TEAM_FIELDS),
      teamId: team?.id,
      levelId: params.levelId,
      gender: params.gender ?? (team?.gender === 'M' ? 'M' : 'F'),
    },
    createsTeam && createGymnastWithTeamAdapter(t),
  );
  const affiliation = { teamId: form.values.teamId, levelId: form.values.levelId };

  const isBlankAfterAdding = () =>
    hasAddedRef.current && matchesFields(form.values, PERSONAL_FIELDS);

  /** Her meets from today on whose entries record another team or level. */
  function listOutdatedMeets() {
    if (form.isNew || matchesFields(tables.gymnasts[params.id], affiliation)) return [];
    return selectOutdatedMeets(store.getState(), [params.id], affiliation, getToday());
  }

  /** A boy is offered a team of his own if the only one is "Girls", and the reverse. */
  function selectGender(gender) {
    form.setFields({ gender });
    if (!form.isNew || !onlyTeam || !hasDefaultName(onlyTeam, t)) return;
    setCreatesTeam(gender !== onlyTeam.gender);
    if (!createsTeam) {
      form.setFields({ ...NEW_TEAM_FIELDS, schoolName: tables.schools[onlyTeam.schoolId].name });
    }
  }

  function saveValues() {
    const savedId = form.saveValues();
    if (savedId && form.isNew) dispatch(followSecondGymnast(savedId));
    return savedId;
  }

  function saveGymnast() {
    if (isDoubleTap()) return;
    const meets = listOutdatedMeets();
    if (!isBlankAfterAdding() && !saveValues()) return;
    if (meets.length > 0) setOutdatedMeets(meets);
    else navigation.goBack();
  }

  function saveAndAddAnother() {
    const savedId = !isBlankAfterAdding() && saveValues();
    if (!savedId) return;
    hasAddedRef.current = true;
    dispatch(
      showNoticeWhenStored({
        messageKey: 'notices.added',
        params: { name: formatGymnastName(form.values) },
      }),
    );
    const { teamId } = selectGymnast(store.getState(), savedId);
    form.resetFields({ ...PERSONAL_FIELDS, teamId });
    setCreatesTeam(false);
    form.focusField('firstName');
  }

  function updateMeetsAndClose(meets) {
    dispatch(updateOutdatedMeets(meets, affiliation));
    setOutdatedMeets([]);
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      secondaryAction={form.isNew && { label: t('forms.saveAndAdd'), onPress: saveAndAddAnother }}
      onSave={saveGymnast}
    >
      <ScrollBody hasInputs>
        <GymnastFields
          form={form}
          createsTeam={createsTeam}
          hasScores={history?.length > 0}
          onGenderChange={selectGender}
        />
      </ScrollBody>
      {outdatedMeets.length > 0 && (
        <UpdateMeetsDialog
          outdatedMeets={outdatedMeets}

          affiliation={formatTeamAndLevel(affiliation, tables, t)}
          onAnswer={updateMeetsAndClose}
        />
      )}
    </FormScreen>
  );
}

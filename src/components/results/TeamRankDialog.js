import { useDispatch, useSelector } from 'react-redux';
import { formatRank, parseRank } from '../../domain';
import { editTeamRow, selectOfficialTeamRank } from '../../redux';
import { TextDialog, useI18n } from '../ui';

/** Edits the official rank of a team in a meet. Blank text clears it. */
export default function TeamRankDialog({ meetId, teamId, gender, onDismiss }) {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const teamKey = { meetId, teamId, gender };
  const storedRank = useSelector((state) => selectOfficialTeamRank(state, teamKey));

  function saveRank(text) {
    const officialRank = parseRank(text);
    dispatch(editTeamRow('teamEntries', teamKey, officialRank ? { officialRank } : null));
  }

  return (
    <TextDialog
      title={t('teamRank.title')}
      label={t('teamRank.label')}
      hint={t('teamRank.hint')}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="characters"
      initialText={formatRank(storedRank)}
      validateText={(text) => text.trim() !== '' && !parseRank(text) && t('teamRank.invalid')}
      onSave={saveRank}
      onDismiss={onDismiss}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { ActionButton, CardList, RowMenu, Screen, useI18n } from '../../components';
import { listParticipantIds, mergeParticipation } from '../../domain';
import { selectTeamParticipation } from '../../redux';
import HeaderTabs from './HeaderTabs';
import TeamScoresList from './TeamScoresList';

function getInitialView(meetCount, hasSeason) {
  if (meetCount === 1) return 'scores';
  if (hasSeason) return 'season';
  return meetCount > 0 ? 'scores' : 'members';
}

/**
 * The detail screen of a team or a school. Its views are the scores earned for `teamIds`, its
 * `members` (`{ label, items, renderItem, addAction }`) and an optional `season`, which is the
 * elements `{ headerAction, headerContent, body }`. `menuActions` go to its RowMenu.
 */
export default function GroupDetailScreen({
  tableName,
  row,
  subtitle,
  teamIds,
  members,
  season,
  menuActions,
}) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const teamParticipation = useSelector(
    (state) => selectTeamParticipation(state, teamIds),
    shallowEqual,
  );
  const participation = mergeParticipation(teamParticipation);
  const [selectedView, setSelectedView] = useState(
    getInitialView(participation.length, Boolean(season)),
  );
  // The season disappears when the team's last score is cleared.
  const view = selectedView === 'season' && !season ? 'members' : selectedView;

  const openEmail = () =>
    navigation.navigate('EmailScores', {
      gymnastIds: listParticipantIds(participation),
      meetIds: participation.map(({ meet }) => meet.id),
      teamIds,
    });

  const viewOptions = [
    season && { value: 'season', label: t('season.title') },
    { value: 'scores', label: t('details.scores') },
    { value: 'members', label: members.label },
  ].filter(Boolean);

  return (
    <Screen
      title={row.name}
      subtitle={subtitle}
      actions={
        <>
          {view === 'season' && season.headerAction}
          <RowMenu isInHeader tableName={tableName} row={row} extraActions={menuActions} />
        </>
      }
      headerContent={
        <>
          {season?.headerContent}
          <HeaderTabs options={viewOptions} value={view} onChange={setSelectedView} />
        </>
      }
      footer={
        participation.length > 0 && (
          <ActionButton
            grows
            icon="email-outline"
            label={t(view === 'season' ? 'emailScores.title' : 'email.action')}
            onPress={openEmail}
          />
        )
      }
    >
      {view === 'season' && season.body}
      {view === 'scores' && <TeamScoresList participation={participation} />}
      {view === 'members' && (
        <CardList
          sections={[{ id: 'members', items: members.items }]}
          footer={<ActionButton emphasis="tonal" icon="plus" {...members.addAction} />}
          renderItem={members.renderItem}
        />
      )}
    </Screen>
  );
}

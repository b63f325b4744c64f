import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ActionButton, CardList, RowMenu, Screen, Segments, useI18n } from '../../components';
import { filterParticipation, listParticipantIds } from '../../domain';
import { selectParticipation } from '../../redux';
import TeamScoresList from './TeamScoresList';

/**
 * The detail screen of a team or a school: the scores earned for `teamIds`, and a second view of
 * its `members` (`{ label, items, renderItem, addAction }`).
 */
export default function GroupDetailScreen({ tableName, row, subtitle, teamIds, members }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const participation = filterParticipation(useSelector(selectParticipation), ({ teamId }) =>
    teamIds.includes(teamId),
  );
  const [view, setView] = useState(participation.length > 0 ? 'scores' : 'members');

  const openEmail = () =>
    navigation.navigate('EmailScores', {
      gymnastIds: listParticipantIds(participation),
      meetIds: participation.map(({ meet }) => meet.id),
    });

  const viewOptions = [
    { value: 'scores', label: t('details.scores') },
    { value: 'members', label: members.label },
  ];
  const header = (
    <Segments label={t('common.show')} options={viewOptions} value={view} onChange={setView} />
  );

  return (
    <Screen
      title={row.name}
      subtitle={subtitle}
      actions={<RowMenu isInHeader tableName={tableName} row={row} />}
      footer={
        participation.length > 0 && (
          <ActionButton grows icon="email-outline" label={t('email.action')} onPress={openEmail} />
        )
      }
    >
      {view === 'scores' ? (
        <TeamScoresList participation={participation} header={header} />
      ) : (
        <CardList
          sections={[{ id: 'members', items: members.items }]}
          header={header}
          footer={<ActionButton emphasis="tonal" icon="plus" {...members.addAction} />}
          renderItem={members.renderItem}
        />
      )}
    </Screen>
  );
}

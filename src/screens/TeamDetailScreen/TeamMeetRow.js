import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MeetOutcomeRow, OverflowMenu, ScoreText, TeamRankDialog, useI18n } from '../../components';
import { formatTeamMeetOutcome } from '../../domain';

export default function TeamMeetRow({ teamMeet, today }) {
  const { t } = useI18n();
  const navigation = useNavigation();

  const [isEditingRank, setIsEditingRank] = useState(false);
  const { meet, result } = teamMeet;
  const editRankAction = {
    icon: 'medal-outline',
    label: t('teamRank.title'),
    onPress: () => setIsEditingRank(true),
  };

  return (
    <>
      <MeetOutcomeRow
        meet={meet}
        showsYear={false}
        outcome={formatTeamMeetOutcome(teamMeet, today, t)}
        total={<ScoreText value={result.total} />}
        action={<OverflowMenu title={meet.name} actions={[editRankAction]} />}
        onPress={() => navigation.navigate('TeamResults', { meetId: meet.id })}
      />
      {isEditingRank && (
        <TeamRankDialog
          meetId={meet.id}
          teamId={result.teamId}
          gender={result.gender}
          onDismiss={() => setIsEditingRank(false)}
        />
      )}
    </>
  );
}

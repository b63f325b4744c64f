import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Caption,
  MeetRow,
  OverflowMenu,
  Row,
  ScoreText,
  TeamRankDialog,
  useI18n,
  useIsNarrow,
} from '../../components';
import { formatTeamMeetOutcome } from '../../domain';

export default function TeamMeetRow({ teamMeet, today }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const [isEditingRank, setIsEditingRank] = useState(false);
  const { meet, result } = teamMeet;
  const editRankAction = {
    icon: 'medal-outline',
    label: t('teamRank.title'),
    onPress: () => setIsEditingRank(true),
  };
  const outcome = formatTeamMeetOutcome(teamMeet, today, t);
  const total = <ScoreText value={result.total} />;
  const contentProps = isNarrow
    ? {
        details: [],
        children: (
          <Row>
            <Caption style={styles.outcome}>{outcome}</Caption>
            {total}
          </Row>
        ),
      }
    : { details: [outcome], trailing: total };

  return (
    <>
      <MeetRow
        meet={meet}
        showsYear={false}
        {...contentProps}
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

const styles = StyleSheet.create({
  outcome: { flex: 1 },
});

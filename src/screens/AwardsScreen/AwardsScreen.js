import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  ActionButton,
  CardList,
  EmptyState,
  HeaderAction,
  IconAction,
  NoScoresScreen,
  Screen,
  useI18n,
  useToday,
} from '../../components';
import {
  formatAwardGroupName,
  listAwardLines,
  listCeremonyGroups,
  listCeremonySteps,
} from '../../domain';
import { selectMeetSheet, selectSettings, selectTables, settingsChanged } from '../../redux';
import AwardControls from './AwardControls';
import AwardHeading from './AwardHeading';
import AwardRow from './AwardRow';
import MissingRoutines from './MissingRoutines';
import PrintAwardsDialog from './PrintAwardsDialog';

export default function AwardsScreen({ navigation, route }) {
  const { meetId } = route.params;
  const { t, locale } = useI18n();
  const dispatch = useDispatch();
  const today = useToday();
  const tables = useSelector(selectTables);
  const sheet = useSelector((state) => selectMeetSheet(state, meetId));
  const depth = useSelector((state) => selectSettings(state).awardDepth);
  const [stepId, setStepId] = useState(null);
  const [isPrintDialogOpen, setIsPrintDialogOpen] = useState(false);

  const headerProps = { title: t('awards.title'), subtitle: sheet.meet.name };
  if (sheet.scoredEntries.length === 0) {
    return <NoScoresScreen {...headerProps} meetId={meetId} />;
  }

  const display = { tables, t, locale };
  const groups = listCeremonyGroups(sheet, tables, today);
  const steps = listCeremonySteps(groups, t);
  const step =
    steps.find(({ id }) => id === stepId) ?? steps.find(({ group }) => group.size > 0) ?? steps[0];
  const previousStep = steps[steps.indexOf(step) - 1];
  const nextStep = steps[steps.indexOf(step) + 1];
  const getGroupName = (group) => formatAwardGroupName(group, groups, display);
  const getStepName = ({ group, label }) => (group === step.group ? label : getGroupName(group));

  const footer = (
    <>
      <IconAction
        isTonal
        icon="chevron-left"
        color="onPrimaryContainer"
        label={t('awards.previous')}
        disabled={!previousStep}
        onPress={() => setStepId(previousStep.id)}
      />
      <ActionButton
        grows
        label={nextStep ? t('awards.next', { name: getStepName(nextStep) }) : t('common.done')}
        onPress={() =>
          nextStep ? setStepId(nextStep.id) : navigation.popTo('MeetDetail', { id: meetId })
        }
      />
    </>
  );

  return (
    <Screen
      {...headerProps}
      actions={
        <HeaderAction
          icon="printer-outline"
          label={t('print.title')}
          onPress={() => setIsPrintDialogOpen(true)}
        />
      }
      headerContent={
        <AwardHeading step={step} groupName={getGroupName(step.group)} display={display} />
      }
      footer={footer}
    >
      <CardList
        // Each award is read from the top of its list.
        key={step.id}
        initialNumToRender={5}
        sections={[
          { id: step.id, items: listAwardLines(step.group, step.columnId, depth, display) },
        ]}
        header={
          <>
            <AwardControls
              steps={steps}
              step={step}
              depth={depth}
              getGroupName={getGroupName}
              onStepChange={setStepId}
              onDepthChange={(awardDepth) => dispatch(settingsChanged({ awardDepth }))}
            />
            <MissingRoutines
              missingRoutines={step.group.missingRoutines}
              onPress={(gymnastIds) =>
                navigation.navigate('ScoreEntry', { meetId, gymnastId: gymnastIds[0], gymnastIds })
              }
            />
          </>
        }
        empty={<EmptyState icon="podium" message={t('awards.noWinners')} />}
        renderItem={(line) => <AwardRow line={line} />}
      />
      {isPrintDialogOpen && (
        <PrintAwardsDialog
          sheet={sheet}
          groups={groups}
          currentGroup={step.group}
          depth={depth}
          onDismiss={() => setIsPrintDialogOpen(false)}
        />
      )}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import {
  ActionButton,
  buildItemOptions,
  buildTeamOptions,
  FORM_ROUTES,
  OptionDialog,
  Row,
  UpdateMeetsDialog,
  useI18n,
  useTables,
} from '../../components';
import { getToday } from '../../domain';
import { moveGymnasts, selectLiveRows, selectOutdatedMeets, setHasLeft } from '../../redux';
import { SPACING } from '../../theme';

const FIELDS_BY_TABLE = { levels: 'levelId', teams: 'teamId' };

/** Calls `onSelect(fields, label)` with a row of `tableName`, which is 'levels' or 'teams'. */
function DestinationDialog({ title, tableName, onSelect, onDismiss }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const tables = useTables('schools');
  const liveRows = useSelector((state) => selectLiveRows(state, tableName));
  const rows = liveRows.filter((row) => !row.hidden);
  const options =
    tableName === 'teams' ? buildTeamOptions(rows, tables) : buildItemOptions(rows, t);
  return (
    <OptionDialog
      title={title}
      options={options}
      addAction={{
        label: t(`add.${tableName}`),
        onPress: () => navigation.push(FORM_ROUTES[tableName], { tableName }),
      }}
      onChange={(id) =>
        onSelect(
          { [FIELDS_BY_TABLE[tableName]]: id },
          options.find(({ value }) => value === id).label,
        )
      }
      onDismiss={onDismiss}
    />
  );
}

/** Moves `gymnasts` to a level or team, or marks them as having left. */
export default function MoveButtons({ gymnasts, onMoved }) {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const store = useStore();

  const [destinationTableName, setDestinationTableName] = useState(null);
  const [pendingMove, setPendingMove] = useState(null);
  const gymnastIds = gymnasts.map((gymnast) => gymnast.id);
  const haveAllLeft = gymnasts.length > 0 && gymnasts.every((gymnast) => gymnast.hasLeft);

  function applyMove({ fields, affiliation }, outdatedMeets) {
    setPendingMove(null);
    if (dispatch(moveGymnasts(gymnastIds, fields, affiliation, outdatedMeets))) onMoved();
  }

  // The question precedes the move, because a later write would end the move's Undo.
  function requestMove(fields, affiliation) {
    const outdatedMeets = selectOutdatedMeets(store.getState(), gymnastIds, fields, getToday());
    if (outdatedMeets.length > 0) setPendingMove({ outdatedMeets, fields, affiliation });
    else applyMove({ fields, affiliation }, []);
  }

  function toggleHasLeft() {
    dispatch(setHasLeft(gymnastIds, !haveAllLeft));
    onMoved();
  }

  const actions = [
    ...Object.keys(FIELDS_BY_TABLE).map((tableName) => ({
      label: t(`nextSeason.moveTo.${tableName}`),
      onPress: () => setDestinationTableName(tableName),
    })),
    {
      label: t(haveAllLeft ? 'nextSeason.isBackAction' : 'nextSeason.hasLeftAction'),
      onPress: toggleHasLeft,
    },
  ];

  return (
    <Row wraps style={styles.buttons}>
      {actions.map((action) => (
        <ActionButton
          key={action.label}
          grows
          emphasis="tonal"
          disabled={gymnasts.length === 0}
          {...action}
        />
      ))}
      {destinationTableName && (
        <DestinationDialog
          title={t('nextSeason.move', { count: gymnasts.length })}
          tableName={destinationTableName}
          onSelect={requestMove}
          onDismiss={() => setDestinationTableName(null)}
        />
      )}
      {pendingMove && (
        <UpdateMeetsDialog
          outdatedMeets={pendingMove.outdatedMeets}
          affiliation={pendingMove.affiliation}
          onAnswer={(meets) => applyMove(pendingMove, meets)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  buttons: { flex: 1, paddingVertical: SPACING.sm },
});

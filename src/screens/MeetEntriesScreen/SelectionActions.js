import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { ActionButton, OptionDialog, TextDialog, useI18n } from '../../components';
import {
  buildObject,
  formatGymnastName,
  formatNameList,
  getOnlyItem,
  listDivisions,
  listUnique,
  resolveDivision,
} from '../../domain';
import { noticeShown } from '../../redux';
import { validateEntryText } from './entryValidation';

const MAX_NAME_COUNT = 2;

/** The footer that gives `selectedEntries` a division, or marks them absent or present. */
export default function SelectionActions({ entries, selectedEntries, onAssign }) {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const [openDialog, setOpenDialog] = useState(null);
  const divisions = listDivisions(entries);
  const areAllAbsent = selectedEntries.every((entry) => entry.isAbsent);

  const closeDialog = () => setOpenDialog(null);
  const assignFields = (fields) =>
    onAssign(
      buildObject(
        selectedEntries.map((entry) => entry.id),
        () => fields,
      ),
    );

  function toggleAbsence() {
    const scoredNames = selectedEntries
      .filter((entry) => entry.hasScores)
      .map((entry) => formatGymnastName(entry.gymnast));
    if (scoredNames.length === 0) {
      assignFields({ isAbsent: !areAllAbsent });
      return;
    }
    const params = { names: formatNameList(scoredNames, MAX_NAME_COUNT, t) };
    dispatch(noticeShown({ messageKey: 'entries.hasScores', params }));
  }

  return (
    <>
      <ActionButton
        grows
        emphasis="tonal"
        label={t(areAllAbsent ? 'entries.present' : 'entries.absent')}
        onPress={toggleAbsence}
      />
      <ActionButton
        grows
        label={t('report.division')}
        onPress={() => setOpenDialog(divisions.length > 0 ? 'pick' : 'create')}
      />
      {openDialog === 'pick' && (
        <OptionDialog
          title={t('report.division')}
          options={[
            ...divisions.map((division) => ({ value: division, label: division })),
            { value: null, label: t('entries.noDivision') },
          ]}
          value={getOnlyItem(listUnique(selectedEntries.map((entry) => entry.division ?? null)))}
          addAction={{ label: t('entries.newDivision'), onPress: () => setOpenDialog('create') }}
          onChange={(division) => assignFields({ division })}
          onDismiss={closeDialog}
        />
      )}
      {openDialog === 'create' && (
        <TextDialog
          title={t('entries.newDivision')}
          label={t('common.name')}
          initialText=""
          validateText={(text) =>
            resolveDivision(text, divisions)
              ? validateEntryText('division', text, t)
              : t('errors.nameRequired')
          }
          onSave={(text) => assignFields({ division: resolveDivision(text, divisions) })}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}

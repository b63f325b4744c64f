import { useState } from 'react';
import { IconAction, ListRow, TextDialog } from '../../components';
import {
  formatGymnastName,
  formatItemName,
  formatTeamName,
  getMaxLength,
  joinDetails,
  toggleValue,
  validateForm,
} from '../../domain';
import ChoiceRow from './ChoiceRow';

function NamesakeRow({ gymnast, display, onRename }) {
  const { tables, t } = display;
  const [isRenaming, setIsRenaming] = useState(false);
  const description = joinDetails([
    gymnast.birthYear && t('details.born', { year: gymnast.birthYear }),
    t(`genders.${gymnast.gender}`),
    formatItemName(tables.levels[gymnast.levelId], t),
  ]);

  function validateFirstName(firstName) {
    const values = { ...gymnast, firstName, birthYear: String(gymnast.birthYear ?? '') };
    const errors = validateForm('gymnasts', values, tables);
    const errorKey = errors.firstName ?? errors.lastName;
    return errorKey && t(errorKey, { maxLength: getMaxLength('gymnasts', 'firstName') });
  }

  return (
    <>
      <ListRow
        isDense
        icon="account-outline"
        title={formatGymnastName(gymnast)}
        description={description}
        action={
          onRename && (
            <IconAction
              icon="pencil-outline"
              label={`${t('merge.rename')}, ${description}`}
              onPress={() => setIsRenaming(true)}
            />
          )
        }
      />
      {isRenaming && (
        <TextDialog
          title={t('merge.rename')}
          label={t('common.firstName')}
          hint={t('merge.renameHint')}
          initialText={gymnast.firstName}
          validateText={validateFirstName}
          onSave={onRename}
          onDismiss={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

/** Gymnasts of one name and team. `onChange` receives the changed fields of `choices`. */
export default function NamesakesRow({ namesakes: { id, gymnasts }, display, choices, onChange }) {
  const { tables, t } = display;
  const { joinedNamesakeIds, firstNames } = choices;
  const isJoined = joinedNamesakeIds.includes(id);
  const options = [
    { value: false, label: t('merge.keepBoth') },
    { value: true, label: t('merge.sameGymnast') },
  ];

  return (
    <ChoiceRow
      title={formatTeamName(tables.teams[gymnasts[0].teamId], tables)}
      description={t('merge.namesakesHint')}
      options={options}
      value={isJoined}
      onChange={(value) =>
        value !== isJoined && onChange({ joinedNamesakeIds: toggleValue(joinedNamesakeIds, id) })
      }
    >
      {gymnasts.map((gymnast) => (
        <NamesakeRow
          key={gymnast.id}
          gymnast={
            isJoined
              ? gymnast
              : { ...gymnast, firstName: firstNames[gymnast.id] ?? gymnast.firstName }
          }
          display={display}
          onRename={
            isJoined
              ? null
              : (firstName) => onChange({ firstNames: { ...firstNames, [gymnast.id]: firstName } })
          }
        />
      ))}
    </ChoiceRow>
  );
}

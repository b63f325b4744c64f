import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import {
  ActionButton,
  CardGroup,
  ErrorMessage,
  Screen,
  ScrollBody,
  useI18n,
} from '../../components';
import {
  assignRole,
  findRepeatedRole,
  hasField,
  keepAskedAnswers,
  listQuestions,
  needsMeetName,
  validateAnswers,
  validateRoles,
} from '../../domain';
import { selectData } from '../../redux';
import ColumnRow from './ColumnRow';
import NewMeetFields from './NewMeetFields';
import { buildQuestionRows } from './questionRows';
import { formatRole } from './roleOptions';
import SelectRow from './SelectRow';

// With more columns than this, the questions would be below the fold of a small phone.
const MAX_LEADING_COLUMN_COUNT = 6;

// A hook of its own, so that typing the meet's name does not read every row again.
function useQuestions(spreadsheet, settings) {
  const data = useSelector(selectData);
  return { tables: data.tables, questions: listQuestions({ spreadsheet, settings }, data) };
}

/** What each column holds, and one value for whatever the file lacks. */
export default function ColumnsScreen({
  spreadsheet,
  subtitle,
  initialSettings,
  isPlanning,
  onPreview,
  onCancel,
}) {
  const { t, locale } = useI18n();
  const [settings, setSettings] = useState(initialSettings);
  const [newMeet, setNewMeet] = useState(initialSettings.newMeet);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { tables, questions } = useQuestions(spreadsheet, settings);

  const { roles } = settings;
  const answers = { ...settings, newMeet };
  const roleErrorKey = validateRoles(roles);
  const errorKey = roleErrorKey ?? validateAnswers(answers, questions);
  const visibleErrorKey = isSubmitted ? errorKey : roleErrorKey;
  const asksName = needsMeetName(settings, questions);
  const questionRows = buildQuestionRows(questions, {
    settings,
    onChange: (changed) => setSettings({ ...settings, ...changed }),
    tables,
    t,
    locale,
  });

  function openPreview() {
    Keyboard.dismiss();
    setIsSubmitted(true);
    if (!errorKey) onPreview(keepAskedAnswers(answers, questions));
  }

  const columnsCard = (
    <CardGroup title={t('csv.columnsTitle')}>
      {spreadsheet.columns.map((column, index) => (
        <ColumnRow
          key={index}
          column={column}
          role={roles[index]}
          roles={roles}
          tables={tables}
          onChange={(role) => setSettings(assignRole(settings, index, role))}
        />
      ))}
    </CardGroup>
  );
  const hasFewColumns = spreadsheet.columns.length <= MAX_LEADING_COLUMN_COUNT;

  return (
    <Screen
      title={t('common.import')}
      subtitle={subtitle}
      footer={
        <>
          <ActionButton grows emphasis="tonal" label={t('common.cancel')} onPress={onCancel} />
          <ActionButton grows label={t('csv.preview')} loading={isPlanning} onPress={openPreview} />
        </>
      }
    >
      <ErrorMessage
        isBanner
        message={
          visibleErrorKey && t(visibleErrorKey, { role: formatRole(findRepeatedRole(roles), t) })
        }
      />
      <ScrollBody hasInputs>
        {hasFewColumns && columnsCard}
        {questionRows.length > 0 && (
          <CardGroup title={t('csv.missingTitle')}>
            {questionRows.map((rowProps) => (
              <SelectRow key={rowProps.title} {...rowProps} />
            ))}
          </CardGroup>
        )}
        <NewMeetFields
          newMeet={newMeet}
          asksName={asksName}
          asksDate={questions.fields.includes('date') || (asksName && !hasField(roles, 'date'))}
          nameError={visibleErrorKey === 'csv.errors.noMeetName' && t('errors.nameRequired')}
          onChange={(changed) => setNewMeet({ ...newMeet, ...changed })}
        />
        {!hasFewColumns && columnsCard}
      </ScrollBody>
    </Screen>
  );
}

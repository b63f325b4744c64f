import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  buildItemOptions,
  DeleteDialog,
  GenderField,
  NameField,
  RowSelectField,
  ScrollBody,
  SelectField,
  TextField,
  useI18n,
  useRow,
  useRowForm,
} from '../components';
import {
  ALL_AROUND,
  formatRequiredCount,
  formatScore,
  getTargetColumnId,
  GYMNAST_GENDERS,
  isEventForGender,
  parseTargetForm,
  TABLES,
  validateTargetForm,
} from '../domain';
import { saveForm, selectEvents } from '../redux';
import FormScreen from './FormScreen/FormScreen';

const REQUIRED_COUNTS = Array.from(
  { length: TABLES.targets.columns.requiredCount.max },
  (_, index) => index + 1,
);

const FORM_ADAPTER = {
  canMerge: false,
  formatRow: (target) => ({ ...target, scoreText: formatScore(target.value) }),
  validateValues: validateTargetForm,
  createSaveThunk: (values) => saveForm('targets', parseTargetForm(values)),
};

/** `params` is `{ id }`, or the `{ levelId?, gender?, eventId? }` that a new target starts with. */
export default function TargetFormScreen({ navigation, route: { params = {} } }) {
  const { t } = useI18n();
  const allEvents = useSelector(selectEvents);
  const storedTarget = useRow('targets', params.id);
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useRowForm(
    'targets',
    params.id,
    {
      name: '',
      scoreText: '',
      eventId: params.eventId,
      requiredCount: 1,
      levelId: params.levelId,
      gender: params.gender ?? 'F',
    },
    FORM_ADAPTER,
  );
  const { eventId, gender } = form.values;
  const selectedEvent = allEvents.find((event) => event.id === eventId);
  const events = allEvents.filter(
    (event) => event === selectedEvent || (!event.hidden && isEventForGender(event, gender)),
  );

  function selectGender(value) {
    const keepsEvent = selectedEvent && isEventForGender(selectedEvent, value);
    form.setFields({ gender: value, eventId: keepsEvent ? eventId : undefined });
  }

  function closeAfterDeletion() {
    form.resetFields(form.values);
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      secondaryAction={
        !form.isNew && { label: t('common.delete'), onPress: () => setIsDeleting(true) }
      }
    >
      <ScrollBody hasInputs>
        <NameField
          form={form}
          hint={t('targets.nameHint')}
          autoCapitalize="sentences"
          {...form.getNextKeyProps('scoreText')}
        />
        <TextField
          label={t('targets.score')}
          inputMode="decimal"
          {...form.getFieldProps('scoreText')}
        />
        <SelectField
          label={t('targets.event')}
          options={[
            { value: ALL_AROUND, label: t('scores.allAround') },
            ...buildItemOptions(events, t),
          ]}
          value={getTargetColumnId(form.values)}
          onChange={(value) =>
            form.setFields({ eventId: value === ALL_AROUND ? undefined : value })
          }
        />
        <SelectField
          label={t('targets.requiredCount')}
          options={REQUIRED_COUNTS.map((value) => ({
            value,
            label: formatRequiredCount(value, t),
          }))}
          {...form.getFieldProps('requiredCount')}
        />
        <RowSelectField
          tableName="levels"
          label={t('common.level')}
          hint={t('targets.levelHint')}
          {...form.getFieldProps('levelId')}
        />
        <GenderField genders={GYMNAST_GENDERS} value={gender} onChange={selectGender} />
      </ScrollBody>
      {isDeleting && (
        <DeleteDialog
          tableName="targets"
          id={params.id}
          name={storedTarget.name}
          onDeleted={closeAfterDeletion}
          onDismiss={() => setIsDeleting(false)}
        />
      )}
    </FormScreen>
  );
}

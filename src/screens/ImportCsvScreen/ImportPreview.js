import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { CardList, FileStatus, PreviewFooter, Screen, useI18n } from '../../components';
import { DEFAULT_MERGE_CHOICES } from '../../domain';
import { applyMergePlan } from '../../redux';
import { buildMergeSections } from '../MergeScreen/mergeSections';
import ImportOptions from './ImportOptions';
import ImportSummary, { buildImportNotice } from './ImportSummary';
import RowMessages from './RowMessages';
import { buildSchoolSections } from './schoolSections';

// A shorter file is planned too quickly for its progress to be worth showing.
const MIN_PROGRESS_ROW_COUNT = 500;

/** `plan` is an ImportPlan. `onChange` receives the changed `settings`, and leads to a new plan. */
export default function ImportPreview({
  subtitle,
  isPlanning,
  canConfirm,
  onCancel,
  ...previewProps
}) {
  const { t, locale } = useI18n();
  const dispatch = useDispatch();
  const [choices, setChoices] = useState(DEFAULT_MERGE_CHOICES);
  const { spreadsheet, settings, plan, onChange } = previewProps;
  const { mergePlan, schools } = plan;

  const mergeSections = buildMergeSections(
    {
      plan: mergePlan,
      choices,
      onChange: (changed) => setChoices({ ...choices, ...changed }),
      labels: { conflicts: t('csv.conflicts'), incoming: t('csv.fileSide') },
    },
    { t, locale },
  );
  const schoolSections = buildSchoolSections(
    {
      schools,
      excludedIds: settings.excludedIds,
      onChange: (excludedIds) => onChange({ excludedIds }),
    },
    t,
  );
  // The list of additions can be thousands of rows long, so it comes last.
  const sections = [
    ...mergeSections.filter(({ id }) => id !== 'added'),
    ...schoolSections,
    ...mergeSections.filter(({ id }) => id === 'added'),
  ];
  const showsProgress = isPlanning && spreadsheet.records.length >= MIN_PROGRESS_ROW_COUNT;

  return (
    <Screen
      title={t('common.import')}
      subtitle={subtitle}
      footer={
        <PreviewFooter
          confirmLabel={t('common.import')}
          isDisabled={mergePlan.isIdentical || isPlanning || !canConfirm}
          onConfirm={() =>
            dispatch(
              applyMergePlan(mergePlan, { choices, notice: buildImportNotice(mergePlan, t) }),
            )
          }
          onCancel={onCancel}
        />
      }
    >
      <CardList
        sections={sections}
        header={
          <>
            <ImportSummary plan={plan} />
            <ImportOptions {...previewProps} />
            <RowMessages plan={plan} settings={settings} onChange={onChange} />
          </>
        }
        renderItem={(item, section) => section.renderItem(item)}
      />
      {showsProgress && <FileStatus file={{ step: 'comparing' }} />}
    </Screen>
  );
}

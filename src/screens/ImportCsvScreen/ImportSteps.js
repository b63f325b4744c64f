import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAsyncAction, useI18n } from '../../components';
import { joinDetails } from '../../domain';
import { planSpreadsheetImport } from '../../redux';
import ColumnsScreen from './ColumnsScreen';
import ImportPreview from './ImportPreview';

// Import appears where Preview was, so the second tap of a double tap must not reach it.
const CONFIRM_DELAY_MS = 400;

/** Shows the columns until there is a plan, and then its preview. `initial` is from openSpreadsheet. */
export default function ImportSteps({ initial, onCancel }) {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const { spreadsheet } = initial;
  const [settings, setSettings] = useState(initial.settings);
  const [plan, setPlan] = useState(initial.plan);
  const [canConfirm, setCanConfirm] = useState(true);
  // Planning starts after the next paint, and must include every tap made until then.
  const latestSettingsRef = useRef(settings);
  const planning = useAsyncAction(() =>
    setPlan(
      dispatch(planSpreadsheetImport({ spreadsheet, settings: latestSettingsRef.current }, t)),
    ),
  );

  function planWithSettings(nextSettings) {
    latestSettingsRef.current = nextSettings;
    setSettings(nextSettings);
    planning.run();
  }

  function openPreview(answeredSettings) {
    setCanConfirm(false);
    setTimeout(() => setCanConfirm(true), CONFIRM_DELAY_MS);
    planWithSettings(answeredSettings);
  }

  const stepProps = {
    spreadsheet,
    subtitle: joinDetails([
      spreadsheet.fileName ?? t('csv.pastedCells'),
      t('csv.rowCount', { count: spreadsheet.records.length }),
    ]),
    isPlanning: planning.isRunning,
    onCancel,
  };
  if (!plan) {
    return <ColumnsScreen {...stepProps} initialSettings={settings} onPreview={openPreview} />;
  }
  return (
    <ImportPreview
      {...stepProps}
      settings={settings}
      plan={plan}
      canConfirm={canConfirm}
      onChange={(changed) => planWithSettings({ ...settings, ...changed })}
      onEditColumns={() => setPlan(undefined)}
    />
  );
}

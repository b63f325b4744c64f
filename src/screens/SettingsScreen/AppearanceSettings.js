import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { CardGroup, ListRow, OptionDialog, SwitchRow, useI18n } from '../../components';
import { LANGUAGE_OPTIONS } from '../../i18n';
import { selectSettings, setRandomTheme, settingsChanged } from '../../redux';
import IntervalDialog from './IntervalDialog';
import ThemePicker from './ThemePicker';

export default function AppearanceSettings() {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const { randomTheme, randomIntervalMin, language } = useSelector(selectSettings);
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  return (
    <>
      <CardGroup title={t('settings.appearance')}>
        <ThemePicker />
        <SwitchRow
          icon="shuffle-variant"
          title={t('settings.randomTheme')}
          description={t('settings.randomThemeHint')}
          value={randomTheme}
          onChange={(value) => dispatch(setRandomTheme(value))}
        />
        {randomTheme && (
          <ListRow
            hasChevron
            wraps
            icon="timer-outline"
            title={t('settings.interval')}
            description={t('settings.intervalValue', { minutes: randomIntervalMin })}
            onPress={() => setOpenDialog('interval')}
          />
        )}
        <ListRow
          hasChevron
          icon="translate"
          title={t('settings.language')}
          description={t(`languages.${language}`)}
          onPress={() => setOpenDialog('language')}
        />
      </CardGroup>
      {openDialog === 'interval' && (
        <IntervalDialog
          minutes={randomIntervalMin}
          onChange={(value) => dispatch(settingsChanged({ randomIntervalMin: value }))}
          onDismiss={closeDialog}
        />
      )}
      {openDialog === 'language' && (
        <OptionDialog
          title={t('settings.language')}
          options={LANGUAGE_OPTIONS.map((value) => ({ value, label: t(`languages.${value}`) }))}
          value={language}
          onChange={(value) => dispatch(settingsChanged({ language: value }))}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppDialog, AppText, CheckRow, useI18n, useTables } from '../../components';
import { formatSectionCaption, formatSectionTitle, joinDetails, toggleValue } from '../../domain';
import { SPACING } from '../../theme';

const ATTACHMENT_FORMATS = ['html', 'csv'];

export default function EmailReportDialog({ report, isOpening, onConfirm, onDismiss }) {
  const { t, locale } = useI18n();
  const tables = useTables('teams', 'schools', 'levels', 'events');
  const display = { tables, t, locale };
  const [selectedFormats, setSelectedFormats] = useState(ATTACHMENT_FORMATS);
  const formats = ATTACHMENT_FORMATS.filter((format) => selectedFormats.includes(format));
  const summary = report.sections
    .map((section) =>
      joinDetails([
        formatSectionTitle(section, display),
        formatSectionCaption(section, report, display),
      ]),
    )
    .join('\n');

  return (
    <AppDialog
      title={t('email.reportTitle')}
      message={summary}
      confirmAction={{
        label: t('email.open'),
        disabled: formats.length === 0,
        loading: isOpening,
        onPress: () => onConfirm(formats),
      }}
      onDismiss={onDismiss}
    >
      {ATTACHMENT_FORMATS.map((format) => (
        <CheckRow
          key={format}
          title={t(`email.formats.${format}`)}
          description={t(`email.formatHints.${format}`)}
          isChecked={formats.includes(format)}
          onPress={() => setSelectedFormats(toggleValue(formats, format))}
        />
      ))}
      {formats.length === 0 && (
        <AppText role="alert" color="error" style={styles.error}>
          {t('email.formatRequired')}
        </AppText>
      )}
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACING.lg },
});

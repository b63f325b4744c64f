import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { toggleValue } from '../../domain';
import { SPACING } from '../../theme';
import { AppDialog, AppText, CheckRow, Column, useI18n } from '../ui';
import SendButtons from './SendButtons';
import useMessageSharing from './useMessageSharing';

const ATTACHMENT_FORMATS = ['html', 'csv'];

/**
 * Asks for HTML, CSV or both, then emails or shares the `{ subject, body, files }` that
 * `buildMessage(formats)` returns. It calls `onDismiss` once the message has been handed over.
 */
export default function SendDialog({ title, message, buildMessage, onDismiss }) {
  const { t } = useI18n();
  const [selectedFormats, setSelectedFormats] = useState(ATTACHMENT_FORMATS);
  const formats = ATTACHMENT_FORMATS.filter((format) => selectedFormats.includes(format));
  const sharing = useMessageSharing(() => buildMessage(formats), onDismiss);

  if (sharing.filesDialog) return sharing.filesDialog;
  return (
    <AppDialog title={title} message={message} onDismiss={onDismiss}>
      {ATTACHMENT_FORMATS.map((format) => (
        <CheckRow
          key={format}
          title={t(`email.formats.${format}`)}
          description={t(`email.formatHints.${format}`)}
          isChecked={formats.includes(format)}
          onPress={() => setSelectedFormats(toggleValue(formats, format))}
        />
      ))}
      <Column style={styles.actions}>
        {formats.length === 0 && (
          <AppText role="alert" color="error">
            {t('email.formatRequired')}
          </AppText>
        )}
        <SendButtons sharing={sharing} disabled={formats.length === 0} />
      </Column>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});

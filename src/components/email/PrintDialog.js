import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { printDocument, sharePdf } from '../../redux';
import { SPACING } from '../../theme';
import { useAsyncAction } from '../hooks';
import { ActionButton, AppDialog, Column, Row, useI18n } from '../ui';

const THUNKS_BY_OUTPUT = { paper: printDocument, pdf: sharePdf };

/**
 * Prints the `{ title, date, html }` that `buildDocument()` returns, or shares it as a PDF named
 * after `title` and `date`. `children` are options that go above the buttons.
 */
export default function PrintDialog({ message, buildDocument, onDismiss, children }) {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const [lastOutput, setLastOutput] = useState(null);
  const action = useAsyncAction(async (output) => {
    if (await dispatch(THUNKS_BY_OUTPUT[output](buildDocument()))) onDismiss();
  });

  const getButtonProps = (output) => ({
    loading: action.isRunning && lastOutput === output,
    onPress: () => {
      setLastOutput(output);
      action.run(output);
    },
  });

  return (
    <AppDialog title={t('print.title')} message={message} onDismiss={onDismiss}>
      <Column style={styles.content}>
        {children}
        <Row wraps>
          <ActionButton
            grows
            emphasis="tonal"
            label={t('print.savePdf')}
            {...getButtonProps('pdf')}
          />
          <ActionButton grows label={t('print.action')} {...getButtonProps('paper')} />
        </Row>
      </Column>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});

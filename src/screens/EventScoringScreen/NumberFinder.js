import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppIcon, NameText, Row, ScoreInput, useAnnouncement, useI18n } from '../../components';
import { findEntryByNumber, formatGymnastName } from '../../domain';
import { selectEventSections, selectPageNumbers } from '../../redux';
import { SPACING } from '../../theme';
import { NUMBER_FOCUS_KEY } from './focusKeys';

/** In a hosted meet with numbers, a field that names the gymnast to whom Next will lead. */
export default function NumberFinder({ page, focus }) {
  const { t } = useI18n();
  const { numberText } = focus;
  const numbers = useSelector((state) => selectPageNumbers(state, page));
  const gymnast = useSelector(
    (state) =>
      numberText && findEntryByNumber(selectEventSections(state, page), numberText)?.gymnast,
  );
  const result = gymnast
    ? formatGymnastName(gymnast)
    : t('eventScoring.unknownNumber', { number: numberText });
  useAnnouncement(numberText && result, { isLive: true });

  if (numbers.length === 0) return null;
  return (
    <Row style={styles.row}>
      <AppIcon name="magnify" color="onSurfaceVariant" />
      <View aria-live="polite" style={styles.result}>
        <NameText isCompact variant="titleSmall" color={gymnast ? 'primary' : 'onSurfaceVariant'}>
          {numberText ? result : t('eventScoring.findByNumber')}
        </NameText>
      </View>
      <ScoreInput
        focusRegistry={focus.focusRegistry}
        focusKey={NUMBER_FOCUS_KEY}
        aria-label={t('eventScoring.findByNumber')}
        placeholder="#"
        inputMode={numbers.every((number) => /^\d+$/.test(number)) ? 'numeric' : 'text'}
        value={numberText}
        onChangeText={focus.setNumberText}
        onSubmitEditing={focus.focusNumberedGymnast}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xxs },
  result: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { formatScore, isUnusuallyHigh } from '../../domain';
import { draftEdited, draftFinalized, selectFieldState } from '../../redux';
import { SPACING } from '../../theme';
import { AppText, Row, useAnnouncement, useI18n } from '../ui';
import ScoreInput from './ScoreInput';

export const SCORE_FIELD_HEIGHT = 72;
const MAX_NOTE_LINES = 2;

/** In order of increasing importance. Only the last MAX_NOTE_LINES fit. */
function listNotes(field, { gender, levelId, caption }, t) {
  const reading = field.isShorthand && t('scores.readsAs', { score: formatScore(field.value) });
  const replacement =
    typeof field.replacedValue === 'number' &&
    t('scores.was', { score: formatScore(field.replacedValue) });
  const notes = [
    { color: 'onSurfaceVariant', text: caption },
    { color: 'primary', text: reading || replacement },
    {
      color: 'warning',
      text: isUnusuallyHigh(field.value, gender, levelId) && t('scores.overTen'),
    },
  ];
  return notes.filter((note) => note.text).slice(-MAX_NOTE_LINES);
}

/**
 * The row that both scoring screens use for one gymnast on one event. It edits that score's draft;
 * saving is up to the screen. `label` is also the input's accessible name. It keeps to one line
 * unless `wraps` is set, since a virtualized list fixes the row's height.
 */
export default function ScoreField({
  meetId,
  gymnast,
  levelId,
  eventId,
  leading,
  label,
  caption,
  tag,
  status,
  wraps = false,
  focusKey,
  focusRegistry,
  onFocus,
  onBlur,
  onSubmit,
}) {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const field = useSelector(
    (state) => selectFieldState(state, meetId, gymnast.id, eventId),
    shallowEqual,
  );
  useAnnouncement(field.errorKey && t(field.errorKey));
  const notes = listNotes(field, { gender: gymnast.gender, levelId, caption }, t);
  const draftId = { gymnastId: gymnast.id, eventId };

  function handleFocus() {
    focusRegistry.setFocusedKey(focusKey);
    onFocus?.(focusKey);
  }

  function handleBlur() {
    dispatch(draftFinalized(draftId));
    onBlur?.();
  }

  return (
    <View style={styles.container}>
      <Row>
        {leading}
        <View style={styles.texts}>
          <AppText
            isCompact
            variant="titleMedium"
            numberOfLines={wraps ? undefined : 1}
            ellipsizeMode="middle"
          >
            {label}
          </AppText>
          {notes.map(({ color, text }, index) => (
            <Row key={color} wraps={wraps} style={styles.noteLine}>
              <AppText
                isCompact
                color={color}
                numberOfLines={notes.length > 1 || field.errorKey ? 1 : MAX_NOTE_LINES}
                style={styles.note}
              >
                {text}
              </AppText>
              {index === 0 && tag}
            </Row>
          ))}
        </View>
        {status}
        <ScoreInput
          ref={(input) => focusRegistry.registerInput(focusKey, input)}
          aria-label={label}
          value={field.text}
          hasError={Boolean(field.errorKey)}
          onChangeText={(text) =>
            dispatch(draftEdited({ ...draftId, text, previousValue: field.value }))
          }
          onFocus={handleFocus}
          onBlur={handleBlur}
          onSubmitEditing={() => onSubmit()}
        />
      </Row>
      {field.errorKey && (
        <AppText isCompact role="alert" variant="labelMedium" color="error" style={styles.error}>
          {t(field.errorKey)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: SCORE_FIELD_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  texts: { flex: 1 },
  noteLine: { rowGap: 0 },
  note: { flexShrink: 1 },
  error: { marginTop: 1, textAlign: 'right' },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { formatScore, isUnusuallyHigh } from '../../domain';
import { draftEdited, draftFinalized, selectFieldState } from '../../redux';
import { MARGIN } from '../../theme';
import useAnnouncement from '../hooks/useAnnouncement';
import Row from '../layout/Row';
import AppText from '../text/AppText';
import ScoreInput from './ScoreInput';

export const SCORE_FIELD_HEIGHT = 72;

function getNote(field, { gender, levelId, caption }, t) {
  const reading = field.isShorthand && t('scores.readsAs', { score: formatScore(field.value) });
  if (isUnusuallyHigh(field.value, gender, levelId)) {
    const hint = t('scores.overTen');
    return { text: reading ? `${reading}\n${hint}` : hint, color: 'warning' };
  }
  return reading
    ? { text: reading, color: 'primary' }
    : { text: caption, color: 'onSurfaceVariant' };
}

/**
 * The row that both scoring screens use for one gymnast on one event. It edits that score's draft;
 * saving is up to the screen. `label` is also the input's accessible name.
 */
export default function ScoreField({
  meetId,
  gymnast,
  levelId,
  eventId,
  label,
  caption,
  tag,
  status,
  focusKey,
  focusRegistry,
  onFocus,
  onBlur,
  onSubmit,
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const field = useSelector(
    (state) => selectFieldState(state, meetId, gymnast.id, eventId),
    shallowEqual,
  );
  const note = getNote(field, { gender: gymnast.gender, levelId, caption }, t);
  useAnnouncement(field.errorKey && t(field.errorKey));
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
        <View style={styles.texts}>
          <AppText isCompact variant="titleMedium" numberOfLines={1}>
            {label}
          </AppText>
          <View style={styles.notes}>
            {Boolean(note.text) && (
              <AppText
                isCompact
                color={note.color}
                numberOfLines={field.errorKey ? 1 : 2}
                style={styles.note}
              >
                {note.text}
              </AppText>
            )}
            {tag}
          </View>
        </View>
        {status}
        <ScoreInput
          ref={(input) => focusRegistry.registerInput(focusKey, input)}
          aria-label={label}
          scoreKey={`${gymnast.id}/${eventId}`}
          value={field.text}
          hasError={Boolean(field.errorKey)}
          onChangeText={(text) => dispatch(draftEdited({ ...draftId, text }))}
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
    paddingHorizontal: MARGIN,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
  notes: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  note: { flexShrink: 1 },
  error: { marginTop: 1, textAlign: 'right' },
});

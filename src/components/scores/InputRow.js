import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET } from '../../theme';
import { AppIcon, AppText, Row, Tag, Touchable, useAnnouncement, useI18n } from '../ui';

/** The height of a row with `isFixedHeight`, which fits MAX_LINE_COUNT lines of text. */
export const INPUT_ROW_HEIGHT = 68;
const MAX_LINE_COUNT = 3;

function Note({ text, color = 'onSurfaceVariant', tags, lineCount }) {
  if (!tags) {
    return (
      <AppText isCompact color={color} numberOfLines={lineCount}>
        {text}
      </AppText>
    );
  }
  return (
    <Row wraps={lineCount !== 1} style={styles.tags}>
      {tags.map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
    </Row>
  );
}

const formatNote = ({ text, tags }) => text || tags?.map((tag) => tag.label).join(', ');

/**
 * A label, followed by inputs as `children`. `labelLines` are shown instead of `label`, one line
 * each. `notes` are lines below it, each `{ text, color? }` or `{ tags }`, in order of increasing
 * importance. Empty ones are skipped, and so are the least important ones that `isFixedHeight` has
 * no room for. An `error` replaces them. With `onOpenMenu`, the label is a button.
 */
export default function InputRow({
  leading,
  label,
  labelLines,
  notes = [],
  error,
  isFixedHeight = false,
  onOpenMenu,
  children,
}) {
  const { t } = useI18n();
  useAnnouncement(error);

  // An error can take two lines.
  const visibleLabelLines = !labelLines || (isFixedHeight && error) ? [label] : labelLines;
  const allNotes = error ? [] : notes.filter(formatNote);
  const freeLineCount = MAX_LINE_COUNT - visibleLabelLines.length;
  const visibleNotes = isFixedHeight ? allNotes.slice(-freeLineCount) : allNotes;

  const contentStyle = [styles.content, !isFixedHeight && styles.padded];
  const content = (
    <>
      {leading}
      <View style={styles.fill}>
        {visibleLabelLines.map((line, index) => (
          <AppText
            key={index}
            isCompact
            variant="titleMedium"
            numberOfLines={isFixedHeight || labelLines ? 1 : undefined}
            ellipsizeMode="middle"
          >
            {line}
          </AppText>
        ))}
        {visibleNotes.map((note, index) => (
          <Note
            key={index}
            lineCount={isFixedHeight ? Math.floor(freeLineCount / visibleNotes.length) : undefined}
            {...note}
          />
        ))}
        {error && (
          <AppText isCompact role="alert" variant="labelMedium" color="error">
            {error}
          </AppText>
        )}
      </View>
      {onOpenMenu && (
        <AppIcon name="dots-vertical" color="onSurfaceVariant" size={20} style={styles.menuIcon} />
      )}
    </>
  );

  return (
    <Row style={styles.row}>
      {onOpenMenu ? (
        <Touchable
          role="button"
          aria-label={t('common.optionsFor', { name: label })}
          // The button's name hides its content from a screen reader.
          accessibilityHint={error || visibleNotes.map(formatNote).join(', ')}
          style={contentStyle}
          onPress={() => onOpenMenu()}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The divider above a row takes one point.
  row: { minHeight: INPUT_ROW_HEIGHT - 1, paddingRight: SPACING.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET,
    paddingLeft: SPACING.md,
  },
  padded: { paddingVertical: SPACING.xs },
  fill: { flex: 1 },
  tags: { gap: SPACING.xs },
  menuIcon: { marginLeft: -SPACING.sm, marginRight: -SPACING.xs },
});

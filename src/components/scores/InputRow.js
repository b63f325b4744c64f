import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { SPACING, TOUCH_TARGET } from '../../theme';
import { AppIcon, AppText, NameText, Row, Tag, useAnnouncement, useI18n } from '../ui';

/** The height of a row with `isFixedHeight`: a label and MAX_DETAIL_LINES. */
export const INPUT_ROW_HEIGHT = 66;
const MAX_DETAIL_LINES = 2;

/**
 * A label with its details, followed by inputs as `children`. `tags` are `[{ label, tone? }]`, and
 * `notes` are `[{ text, color? }]` in order of increasing importance. A note without text is
 * skipped, and so are the least important ones that `isFixedHeight` has no room for. With
 * `onOpenMenu`, the label is a button.
 */
export default function InputRow({
  leading,
  label,
  tags = [],
  notes = [],
  error,
  isFixedHeight = false,
  onOpenMenu,
  children,
}) {
  const { t } = useI18n();
  useAnnouncement(error);

  const allNotes = error ? [] : notes.filter((note) => note.text);
  const visibleTags = error ? [] : tags;
  const tagLineCount = Math.min(visibleTags.length, 1);
  const visibleNotes = isFixedHeight ? allNotes.slice(tagLineCount - MAX_DETAIL_LINES) : allNotes;
  const isFull =
    isFixedHeight && (error || tagLineCount + visibleNotes.length === MAX_DETAIL_LINES);

  const content = (
    <Row style={styles.content}>
      {leading}
      <View style={styles.fill}>
        {isFull ? (
          <AppText isCompact variant="titleMedium" numberOfLines={1} ellipsizeMode="middle">
            {label}
          </AppText>
        ) : (
          <NameText isCompact variant="titleMedium">
            {label}
          </NameText>
        )}
        {visibleTags.length > 0 && (
          <Row wraps={!isFixedHeight} style={styles.tags}>
            {visibleTags.map((tag) => (
              <Tag key={tag.label} {...tag} />
            ))}
          </Row>
        )}
        {visibleNotes.map(({ text, color = 'onSurfaceVariant' }, index) => (
          <AppText
            key={index}
            isCompact
            color={color}
            numberOfLines={isFixedHeight ? 1 : undefined}
          >
            {text}
          </AppText>
        ))}
        {error && (
          <AppText isCompact role="alert" variant="labelMedium" color="error">
            {error}
          </AppText>
        )}
      </View>
      {onOpenMenu && (
        <View style={styles.menuIcon}>
          <AppIcon name="dots-vertical" color="onSurfaceVariant" size={20} />
        </View>
      )}
    </Row>
  );

  return (
    <Row style={styles.row}>
      {onOpenMenu ? (
        <TouchableRipple
          role="button"
          aria-label={t('common.optionsFor', { name: label })}
          // The button's name hides its content from a screen reader.
          accessibilityHint={[
            ...visibleTags.map((tag) => tag.label),
            ...visibleNotes.map((note) => note.text),
            error,
          ]
            .filter(Boolean)
            .join(', ')}
          style={styles.fill}
          onPress={() => onOpenMenu()}
        >
          {content}
        </TouchableRipple>
      ) : (
        <View style={styles.fill}>{content}</View>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: INPUT_ROW_HEIGHT - 1, paddingRight: SPACING.md },
  content: { minHeight: TOUCH_TARGET, paddingLeft: SPACING.md, paddingVertical: 1 },
  fill: { flex: 1 },
  tags: { gap: SPACING.xs },
  menuIcon: { marginLeft: -SPACING.sm, marginRight: -SPACING.xs },
});

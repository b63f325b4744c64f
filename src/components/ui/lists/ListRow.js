import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../theme';
import { Touchable } from '../controls';
import { AppIcon } from '../icons';
import { AppText, NameText } from '../text';

/**
 * `leading` (or `icon`), `trailing` and `children` (a second line) are part of the touch target.
 * `action` is a control beside it, which a screen reader could not reach inside Paper's List.Item.
 * The texts take two lines each, or with `wraps` as many as they need.
 */
export default function ListRow({
  icon,
  leading,
  title,
  description,
  trailing,
  action,
  color,
  isDense = false,
  wraps = false,
  hasChevron = false,
  style,
  onPress,
  children,
  ...touchableProps
}) {
  const RowText = wraps ? AppText : NameText;
  const lineStyle = [styles.content, isDense && styles.dense, action && styles.beforeAction, style];
  const line = (
    <>
      {icon ? <AppIcon name={icon} color={color} /> : leading}
      <View style={styles.fill}>
        <RowText variant="titleMedium" color={color}>
          {title}
        </RowText>
        {Boolean(description) &&
          (isValidElement(description) ? (
            description
          ) : (
            <RowText color="onSurfaceVariant">{description}</RowText>
          ))}
      </View>
      {trailing}
      {hasChevron && <AppIcon name="chevron-right" color="onSurfaceVariant" />}
    </>
  );

  // Rows fill long lists, so a view is added only where `children` or `action` needs one.
  const contentStyle = [!children && lineStyle, action && styles.fill];
  const content = children ? (
    <>
      <View style={lineStyle}>{line}</View>
      <View style={styles.details}>{children}</View>
    </>
  ) : (
    line
  );
  const target = onPress ? (
    <Touchable role="button" style={contentStyle} onPress={() => onPress()} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={contentStyle}>
      {content}
    </View>
  );
  if (!action) return target;
  return (
    <View style={styles.row}>
      {target}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  content: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  details: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  dense: { minHeight: 52 },
  beforeAction: { paddingRight: 0 },
  action: { flexDirection: 'row', paddingRight: SPACING.xs },
});

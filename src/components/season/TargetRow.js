import { useNavigation } from '@react-navigation/native';
import { formatEventShortName, formatTarget } from '../../domain';
import { useRow } from '../hooks';
import { TABLE_ICONS } from '../rows';
import { AppIcon, ListRow, useI18n } from '../ui';

/** Opens the form of `target`. Other props go to ListRow. */
export default function TargetRow({ target, isReached = false, ...rowProps }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const event = useRow('events', target.eventId);
  return (
    <ListRow
      wraps
      leading={<AppIcon name={isReached ? 'flag-checkered' : TABLE_ICONS.targets} />}
      title={formatTarget(target, event && formatEventShortName(event, t), t)}
      onPress={() => navigation.navigate('TargetForm', { id: target.id })}
      {...rowProps}
    />
  );
}

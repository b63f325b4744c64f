import { useNavigation } from '@react-navigation/native';
import { ActionTiles, useI18n } from '../../components';

const SHORTCUTS = [
  { routeName: 'MeetForm', icon: 'calendar-plus', labelKey: 'forms.new.meets' },
  { routeName: 'GymnastForm', icon: 'account-plus', labelKey: 'forms.new.gymnasts' },
  { routeName: 'Search', icon: 'magnify', labelKey: 'search.title' },
];

export default function Shortcuts() {
  const { t } = useI18n();
  const navigation = useNavigation();
  const actions = SHORTCUTS.map(({ routeName, icon, labelKey }) => ({
    icon,
    label: t(labelKey),
    onPress: () => navigation.navigate(routeName),
  }));
  return <ActionTiles actions={actions} />;
}

import { useNavigation } from '@react-navigation/native';
import { useI18n } from '../ui';
import { FORM_ROUTES } from './rowRoutes';

/** The Edit and Delete entries of a row's menu. */
export default function useRowActions(tableName, id, onDelete) {
  const { t } = useI18n();
  const navigation = useNavigation();
  return [
    {
      icon: 'pencil-outline',
      label: t('common.edit'),
      onPress: () => navigation.navigate(FORM_ROUTES[tableName], { tableName, id }),
    },
    {
      icon: 'trash-can-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress: onDelete,
    },
  ];
}

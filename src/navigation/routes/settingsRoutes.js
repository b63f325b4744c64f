import CustomListScreen from '../../screens/CustomListScreen/CustomListScreen';
import FreeEditionScreen from '../../screens/FreeEditionScreen';
import ListItemFormScreen from '../../screens/ListItemFormScreen';
import PasswordScreen from '../../screens/PasswordScreen';
import RestoreScreen from '../../screens/RestoreScreen';
import SyncScreen from '../../screens/SyncScreen';

export default {
  CustomList: CustomListScreen,
  ListItemForm: ListItemFormScreen,
  Password: PasswordScreen,
  Restore: RestoreScreen,
  Sync: SyncScreen,
  FreeEdition: FreeEditionScreen,
};

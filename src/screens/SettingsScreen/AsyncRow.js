import { ActivityIndicator } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import { AppIcon, ErrorMessage, ListRow, useAsyncAction } from '../../components';

/** A row that dispatches `createThunk()`, with a spinner meanwhile and any error below. */
export default function AsyncRow({ createThunk, trailingIcon, ...rowProps }) {
  const dispatch = useDispatch();
  const action = useAsyncAction(() => dispatch(createThunk()));
  const trailing = action.isRunning ? (
    <ActivityIndicator aria-label={rowProps.title} />
  ) : (
    <AppIcon name={trailingIcon} color="onSurfaceVariant" size={20} />
  );

  return (
    <>
      <ListRow wraps trailing={trailing} onPress={action.run} {...rowProps} />
      <ErrorMessage isBanner message={action.errorMessage} />
    </>
  );
}

import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { refreshAutomaticPoint } from '../../redux';
import { useAppStateListener } from '../ui';

/** Checks at launch, and whenever the app enters or leaves the foreground, if a new one is due. */
export default function useAutomaticRestorePoint() {
  const dispatch = useDispatch();

  useEffect(() => {
    dispatch(refreshAutomaticPoint());
  }, [dispatch]);

  useAppStateListener((appState) => {
    if (appState !== 'inactive') dispatch(refreshAutomaticPoint());
  });
}

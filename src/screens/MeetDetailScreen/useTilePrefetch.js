import { useFocusEffect } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { rankEntries } from '../../domain';
import { selectEventLayout, selectMeetSheet, selectPageEvents } from '../../redux';

/** Computes the memoized data of the report and of each event of `page` while the thread is idle. */
export default function useTilePrefetch(page) {
  const store = useStore();

  useFocusEffect(() => {
    const state = store.getState();
    const callbackIds = [
      ...selectPageEvents(state, page).map((event) =>
        requestIdleCallback(() => selectEventLayout(state, { ...page, eventId: event.id })),
      ),
      requestIdleCallback(() => rankEntries(selectMeetSheet(state, page.meetId))),
    ];
    return () => callbackIds.forEach((callbackId) => cancelIdleCallback(callbackId));
  });
}

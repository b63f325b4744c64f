import { useNavigation } from '@react-navigation/native';
import areEqual from 'fast-deep-equal';
import { useStore } from 'react-redux';
import { HeaderAction, useI18n } from '../../components';
import { findFirstItem } from '../../domain';
import { selectEventLayout, selectEventSections, selectMeetSheet } from '../../redux';
import useCurrentTeamId from './useCurrentTeamId';

/** The routine that is up in the sections of `page` that differ from `previousLayout`, if any. */
function findReorderedItem(state, page, previousLayout) {
  const layout = selectEventLayout(state, page);
  const changedSections = selectEventSections(state, page).filter(
    (_section, index) => !previousLayout.some((previous) => areEqual(previous, layout[index])),
  );
  return findFirstItem(selectMeetSheet(state, page.meetId), changedSections);
}

/** Opens the line-up and, if its order changes, then focuses the gymnast who is up. */
export default function LineupAction({ page, focus }) {
  const { t } = useI18n();
  const store = useStore();
  const navigation = useNavigation();
  const teamId = useCurrentTeamId(page, focus);

  function openLineup() {
    if (!focus.savePage()) return;
    const previousLayout = selectEventLayout(store.getState(), page);
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      const item = findReorderedItem(store.getState(), page, previousLayout);
      if (item) focus.focusGymnast(item.id);
    });
    navigation.navigate('Lineup', { meetId: page.meetId, eventId: page.eventId, teamId });
  }

  return (
    <HeaderAction icon="format-list-numbered" label={t('lineup.title')} onPress={openLineup} />
  );
}

import { useSelector } from 'react-redux';
import { ActionTiles, useI18n, useScreenPreloader, useStableNavigation } from '../../components';
import { selectMeetSheet } from '../../redux';

const REPORT_TILE = { routeName: 'MeetReport', icon: 'table', labelKey: 'report.title' };
const TEAM_RESULTS_TILE = {
  routeName: 'TeamResults',
  icon: 'trophy-outline',
  labelKey: 'teamResults.title',
};
const LINEUP_TILE = {
  routeName: 'Lineup',
  icon: 'format-list-numbered',
  labelKey: 'meetDetail.lineups',
};
const HOSTING_TILES = [
  { routeName: 'MeetEntries', icon: 'clipboard-account-outline', labelKey: 'entries.title' },
  { routeName: 'Awards', icon: 'medal-outline', labelKey: 'awards.title' },
];

export default function MeetTiles({ meet }) {
  const { t } = useI18n();
  const navigation = useStableNavigation();
  const preloadScreen = useScreenPreloader();
  const entryCount = useSelector((state) => selectMeetSheet(state, meet.id).entries.length);
  const tiles = [
    REPORT_TILE,
    TEAM_RESULTS_TILE,
    ...(entryCount > 1 ? [LINEUP_TILE] : []),
    ...(meet.isHosted ? HOSTING_TILES : []),
  ];
  const actions = tiles.map(({ routeName, icon, labelKey }) => ({
    icon,
    label: t(labelKey),
    onPreload: () => preloadScreen(routeName, { meetId: meet.id }),
    onPress: () => navigation.navigate(routeName, { meetId: meet.id }),
  }));
  return <ActionTiles actions={actions} />;
}

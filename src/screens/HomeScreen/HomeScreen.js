import { useSelector } from 'react-redux';
import {
  CardGroup,
  MeetResultRow,
  NoMeetsYet,
  OverflowMenu,
  Screen,
  ScrollBody,
  useI18n,
  useToday,
} from '../../components';
import { buildMeetSchedule } from '../../domain';
import { selectGymnasts, selectMeets } from '../../redux';
import DraftCards from './DraftCards';
import FirstSteps from './FirstSteps';
import FollowedGymnasts from './FollowedGymnasts';
import Shortcuts from './Shortcuts';
import TodayCard from './TodayCard';
import useMeetPreloader from './useMeetPreloader';

export default function HomeScreen({ navigation }) {
  const { t } = useI18n();
  const meets = useSelector(selectMeets);
  const hasGymnasts = useSelector((state) => selectGymnasts(state).length > 0);
  const today = useToday();
  const preloadMeet = useMeetPreloader();
  const { todayMeets, nextMeet, recentMeets } = buildMeetSchedule(meets, today);
  const getMeetProps = (meet) => ({ meet, onPreload: () => preloadMeet(meet.id) });

  const fileActions = [
    {
      icon: 'file-import-outline',
      label: t('csv.importTitle'),
      onPress: () => navigation.navigate('ImportCsv'),
    },
    {
      icon: 'sync',
      label: t('sync.mergeScores'),
      onPress: () => navigation.navigate('Sync', { picksFile: true }),
    },
  ];

  return (
    <Screen
      title={t('common.appName')}
      actions={
        hasGymnasts && (
          <OverflowMenu title={t('tabs.home')} color="onHeader" actions={fileActions} />
        )
      }
    >
      <ScrollBody>
        <DraftCards />
        {!hasGymnasts && <FirstSteps />}
        {hasGymnasts && meets.length === 0 && <NoMeetsYet />}
        {todayMeets.map((meet) => (
          <TodayCard key={meet.id} {...getMeetProps(meet)} />
        ))}
        <FollowedGymnasts />
        <Shortcuts />
        {nextMeet && (
          <CardGroup title={t('home.nextMeet')}>
            <MeetResultRow {...getMeetProps(nextMeet)} />
          </CardGroup>
        )}
        {recentMeets.length > 0 && (
          <CardGroup title={t('home.recentMeets')}>
            {recentMeets.map((meet) => (
              <MeetResultRow key={meet.id} {...getMeetProps(meet)} />
            ))}
          </CardGroup>
        )}
      </ScrollBody>
    </Screen>
  );
}

import { useSelector } from 'react-redux';
import {
  CardGroup,
  MeetRow,
  NoMeetsYet,
  Screen,
  ScrollBody,
  useI18n,
  useToday,
} from '../../components';
import { selectGymnasts, selectMeets } from '../../redux';
import DraftCards from './DraftCards';
import FirstSteps from './FirstSteps';
import FollowedGymnasts from './FollowedGymnasts';
import Shortcuts from './Shortcuts';
import TodayCard from './TodayCard';

const RECENT_MEET_COUNT = 5;

export default function HomeScreen({ navigation }) {
  const { t } = useI18n();
  const meets = useSelector(selectMeets);
  const hasGymnasts = useSelector((state) => selectGymnasts(state).length > 0);
  const today = useToday();

  const openMeet = (meet) => navigation.navigate('MeetDetail', { id: meet.id });

  return (
    <Screen title={t('common.appName')}>
      <ScrollBody>
        <DraftCards />
        {!hasGymnasts && <FirstSteps />}
        {hasGymnasts && meets.length === 0 && <NoMeetsYet />}
        {meets
          .filter((meet) => meet.date === today)
          .map((meet, index) => (
            <TodayCard
              key={meet.id}
              meet={meet}
              isPrimary={index === 0}
              onPress={() => openMeet(meet)}
            />
          ))}
        <FollowedGymnasts />
        <Shortcuts />
        {meets.length > 0 && (
          <CardGroup title={t('home.recentMeets')}>
            {meets.slice(0, RECENT_MEET_COUNT).map((meet) => (
              <MeetRow key={meet.id} hasChevron meet={meet} onPress={() => openMeet(meet)} />
            ))}
          </CardGroup>
        )}
      </ScrollBody>
    </Screen>
  );
}

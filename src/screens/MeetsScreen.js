import { useSelector } from 'react-redux';
import {
  CardList,
  HeaderAction,
  MeetResultRow,
  NoMeetsYet,
  RowMenu,
  Screen,
  useI18n,
} from '../components';
import { getYear, groupBy } from '../domain';
import { selectMeets } from '../redux';

export default function MeetsScreen({ navigation }) {
  const { t } = useI18n();
  const meets = useSelector(selectMeets);
  const meetsByYear = groupBy(meets, (meet) => getYear(meet.date));
  const sections = [...meetsByYear].map(([year, items]) => ({ id: year, title: year, items }));

  const actions = (
    <>
      <HeaderAction
        icon="email-outline"
        label={t('emailScores.title')}
        onPress={() => navigation.navigate('EmailScores')}
      />
      <HeaderAction
        icon="plus"
        label={t('forms.new.meets')}
        onPress={() => navigation.navigate('MeetForm')}
      />
    </>
  );

  return (
    <Screen title={t('tabs.meets')} actions={actions}>
      <CardList
        windowSize={3}
        sections={sections}
        empty={<NoMeetsYet />}
        renderItem={(meet) => (
          <MeetResultRow
            meet={meet}
            showsYear={false}
            action={<RowMenu tableName="meets" row={meet} />}
          />
        )}
      />
    </Screen>
  );
}

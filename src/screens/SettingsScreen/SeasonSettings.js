import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { CardGroup, ListRow, OptionDialog, TABLE_ICONS, useI18n } from '../../components';
import { formatMonthName, MONTH_NUMBERS } from '../../domain';
import { selectSeasonStartMonth, settingsChanged } from '../../redux';

export default function SeasonSettings() {
  const { t, locale } = useI18n();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const startMonth = useSelector(selectSeasonStartMonth);
  const [isPickingMonth, setIsPickingMonth] = useState(false);

  return (
    <>
      <CardGroup title={t('season.title')}>
        <ListRow
          hasChevron
          icon="calendar-start"
          title={t('season.startMonth')}
          description={formatMonthName(startMonth, locale)}
          onPress={() => setIsPickingMonth(true)}
        />
        <ListRow
          hasChevron
          icon={TABLE_ICONS.targets}
          title={t('tables.targets')}
          onPress={() => navigation.navigate('Targets')}
        />
      </CardGroup>
      {isPickingMonth && (
        <OptionDialog
          title={t('season.startMonth')}
          options={MONTH_NUMBERS.map((value) => ({ value, label: formatMonthName(value, locale) }))}
          value={startMonth}
          onChange={(seasonStartMonth) => dispatch(settingsChanged({ seasonStartMonth }))}
          onDismiss={() => setIsPickingMonth(false)}
        />
      )}
    </>
  );
}

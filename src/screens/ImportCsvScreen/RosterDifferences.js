import { AppIcon, CardGroup, CheckRow, ListRow, useI18n } from '../../components';
import { formatGymnastName, formatNameList } from '../../domain';

const MAX_LISTED_NAMES = 8;

/** Where the file disagrees with the roster. `gymnasts` are marked by markExistingRows. */
export default function RosterDifferences({ gymnasts, updatesLevels, onToggleLevels }) {
  const { t } = useI18n();
  const levelChanges = gymnasts.filter((gymnast) => gymnast.hasOtherLevel);
  const namesakes = gymnasts.filter((gymnast) => gymnast.hasNamesake);
  if (levelChanges.length + namesakes.length === 0) return null;
  return (
    <CardGroup>
      {levelChanges.length > 0 && (
        <CheckRow
          wraps
          title={t('csv.updateLevels', { count: levelChanges.length })}
          description={formatNameList(
            levelChanges.map((gymnast) => `${formatGymnastName(gymnast)} (${gymnast.level})`),
            MAX_LISTED_NAMES,
            t,
          )}
          isChecked={updatesLevels}
          onPress={onToggleLevels}
        />
      )}
      {namesakes.length > 0 && (
        <ListRow
          wraps
          leading={<AppIcon name="alert-outline" color="warning" />}
          title={t('csv.namesakesTitle')}
          description={t('csv.namesakesMessage', {
            names: formatNameList(namesakes.map(formatGymnastName), MAX_LISTED_NAMES, t),
          })}
        />
      )}
    </CardGroup>
  );
}

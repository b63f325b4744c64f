import { View } from 'react-native';
import { AppText, Caption, useAnnouncement, useI18n, useTables } from '../../components';
import {
  formatGymnastName,
  formatNameList,
  joinDetails,
  listParticipantIds,
  sumValues,
} from '../../domain';

const MAX_NAME_COUNT = 2;

/** Names whose scores will go, since a filter can hide picked gymnasts. `results` is a participation. */
export default function SelectionSummary({ results, gymnastIds, hasMeets, isSent }) {
  const { t } = useI18n();
  const tables = useTables('gymnasts');
  const formatNames = (ids) =>
    formatNameList(
      ids.map((id) => formatGymnastName(tables.gymnasts[id])),
      MAX_NAME_COUNT,
      t,
    );

  function describeSelection() {
    if (results.length > 0) return formatNames(listParticipantIds(results));
    return gymnastIds.length > 0 && hasMeets
      ? t('emailScores.noResults', { names: formatNames(gymnastIds) })
      : t('emailScores.nothingSelected');
  }

  const title = t('emailScores.resultCount', {
    count: sumValues(results.map(({ gymnasts }) => gymnasts.length)),
  });
  const description = describeSelection();
  useAnnouncement(joinDetails([title, description]), { isLive: true });

  return (
    <View accessible role="status" aria-live="polite">
      <AppText isCompact variant="titleMedium">
        {title}
      </AppText>
      <Caption isCompact>{description}</Caption>
      {isSent && (
        <AppText isCompact color="primary">
          {t('emailScores.restartHint')}
        </AppText>
      )}
    </View>
  );
}

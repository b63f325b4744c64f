import { View } from 'react-native';
import { Row, useAffiliationTables, useI18n } from '../../components';
import {
  ALL_AROUND,
  formatGymnastName,
  formatItemName,
  formatMeetAndDate,
  formatOrdinal,
  formatScore,
  joinDetails,
  preventLineBreaks,
} from '../../domain';
import { CARD_RADIUS, createStyleHook, SPACING } from '../../theme';
import CardEvents from './CardEvents';
import { CardRank, CardScaleContext, CardText } from './CardText';

const DESIGN_SIZE = { width: 360, height: 450 };
const MAX_LARGE_NAME_LENGTH = 20;

function AllAround({ entry, isNewBest }) {
  const { t } = useI18n();
  const styles = useStyles();
  const { total, isPartial } = entry.allAround;
  const rank = entry.ranks[ALL_AROUND];
  return (
    <View>
      <CardText color="onHeaderMuted">
        {joinDetails([t('scores.allAround'), isPartial && t('scores.partial')])}
      </CardText>
      <CardText variant="scoreDisplay" magnification={1.45} color="accent">
        {formatScore(total)}
      </CardText>
      <Row style={styles.tags}>
        {rank && (
          <CardRank rank={rank} variant="titleSmall">
            {t(rank.isTied ? 'outcomes.tiedFor' : 'outcomes.rank', {
              ordinal: formatOrdinal(rank.position, t),
            })}
          </CardRank>
        )}
        {isNewBest && (
          <View style={styles.newBest}>
            <CardText variant="titleSmall" color="success">
              {t('scoreEntry.newBest')}
            </CardText>
          </View>
        )}
      </Row>
    </View>
  );
}

/** `entry` is an item of useGymnastResults. `ref` receives the view to capture. */
export default function ScoreCard({ entry, isNewBest, width, ref }) {
  const { t, locale } = useI18n();
  const styles = useStyles();
  const tables = useAffiliationTables(entry);
  const name = formatGymnastName(entry.gymnast);
  const school = tables.schools[tables.teams[entry.teamId].schoolId];
  const levelName = formatItemName(tables.levels[entry.levelId], t);
  const scale = width / DESIGN_SIZE.width;
  const metrics = {
    width,
    height: scale * DESIGN_SIZE.height,
    padding: scale * SPACING.lg,
    paddingTop: scale * SPACING.xl,
  };

  return (
    <CardScaleContext value={scale}>
      <View ref={ref} collapsable={false} style={[styles.card, metrics]}>
        <View>
          <CardText
            variant="headlineMedium"
            magnification={name.length <= MAX_LARGE_NAME_LENGTH ? 1.2 : 1}
            numberOfLines={2}
          >
            {name}
          </CardText>
          <CardText variant="bodyLarge" color="onHeaderMuted" numberOfLines={2}>
            {joinDetails([school.name, preventLineBreaks(levelName)])}
          </CardText>
        </View>
        {entry.allAround.total !== null && <AllAround entry={entry} isNewBest={isNewBest} />}
        <CardEvents entry={entry} />
        <Row style={styles.footer}>
          <CardText color="onHeaderMuted" numberOfLines={2} style={styles.meet}>
            {formatMeetAndDate(entry.meet, { locale })}
          </CardText>
          <CardText variant="titleSmall">{t('common.appName')}</CardText>
        </Row>
      </View>
    </CardScaleContext>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { justifyContent: 'space-between', backgroundColor: colors.header },
  tags: { justifyContent: 'center' },
  newBest: {
    borderRadius: CARD_RADIUS,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    backgroundColor: colors.successContainer,
  },
  footer: { alignItems: 'flex-end', paddingHorizontal: SPACING.xs },
  meet: { flex: 1, textAlign: 'left' },
}));

import { useNavigation } from '@react-navigation/native';
import areEqual from 'fast-deep-equal';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { ActionButton, NameText, Panel, Row, Tag, useI18n, useRow } from '../../components';
import { formatGymnastName, formatMeetAndDate } from '../../domain';
import {
  discardEntryDrafts,
  selectGymnastSection,
  selectUnsavedDrafts,
  selectUnsavedEntryKeys,
} from '../../redux';
import { SPACING } from '../../theme';

function DraftCard({ meetId, gymnastId }) {
  const { t, locale } = useI18n();
  const store = useStore();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const meet = useRow('meets', meetId);
  const gymnast = useRow('gymnasts', gymnastId);

  /** Reopens the screen of the drafts. Her sheet shows all that one page of Score by event cannot. */
  function continueTyping() {
    const state = store.getState();
    const drafts = selectUnsavedDrafts(state, meetId, gymnastId);
    const page = { meetId, eventId: drafts[0].columnId, teamId: null, levelId: null };
    const isByEvent =
      drafts.every(({ columnId, draft }) => draft.isByEvent && columnId === page.eventId) &&
      Boolean(selectGymnastSection(state, page, gymnastId));
    if (isByEvent) navigation.navigate('EventScoring', page);
    else navigation.navigate('ScoreEntry', { meetId, gymnastId });

    const eventId = drafts.find(({ kind }) => kind === 'calculations')?.columnId;
    if (eventId) {
      navigation.navigate('Calculator', {
        meetId,
        gymnastId,
        eventId,
        page: isByEvent ? page : undefined,
      });
    }
  }

  return (
    <Panel style={styles.panel}>
      <Row>
        <Tag tone="warning" label={t('drafts.unsaved')} />
      </Row>
      <View>
        <NameText role="heading" variant="titleLarge">
          {formatGymnastName(gymnast)}
        </NameText>
        <NameText color="onSurfaceVariant">{formatMeetAndDate(meet, { locale })}</NameText>
      </View>
      <Row wraps>
        <ActionButton
          emphasis="text"
          label={t('leave.discard')}
          onPress={() => dispatch(discardEntryDrafts(meetId, gymnastId))}
        />
        <ActionButton grows label={t('drafts.continue')} onPress={continueTyping} />
      </Row>
    </Panel>
  );
}

/** Offers to continue whatever was typed and not saved when the app was last closed. */
export default function DraftCards() {
  const entryKeys = useSelector(selectUnsavedEntryKeys, areEqual);
  return entryKeys.map(({ meetId, gymnastId }) => (
    <DraftCard key={`${meetId}/${gymnastId}`} meetId={meetId} gymnastId={gymnastId} />
  ));
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm },
});

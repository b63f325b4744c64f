import { useEffect, useRef, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import {
  useCalculatorListener,
  useDoubleTapGuard,
  useFocusRegistry,
  useStableNavigation,
} from '../../components';
import { findEntryByNumber, findFirstItem } from '../../domain';
import {
  addToLineup,
  draftFinalized,
  draftsDiscarded,
  saveScoreDraft,
  selectDraftsByEntry,
  selectEventSections,
  selectGymnastSection,
  selectIsDraftInvalid,
  selectMeetSheet,
  selectNextGymnastId,
  selectScoreDraft,
} from '../../redux';
import { NUMBER_FOCUS_KEY, parseFocusKey, toFocusKey } from './focusKeys';

const listGymnastIds = (state, page) =>
  selectEventSections(state, page).flatMap((section) => section.items.map(({ id }) => id));

/** The routines of `page` that have a draft, in list order. */
function listDraftKeys(state, page) {
  const draftedIds = new Set(
    Object.values(selectDraftsByEntry(state)).map(({ gymnastId }) => gymnastId),
  );
  return listGymnastIds(state, page)
    .filter((id) => draftedIds.has(id))
    .map((gymnastId) => ({ meetId: page.meetId, gymnastId, eventId: page.eventId }))
    .filter((routineKey) => selectScoreDraft(state, routineKey));
}

/** A field with a draft, or else the open routine. Never a stored score, which a key would replace. */
function findInitialKey(state, page, preferredSectionId) {
  const [draftKey] = listDraftKeys(state, page);
  if (draftKey) return toFocusKey(draftKey);
  const item = findFirstItem(
    selectMeetSheet(state, page.meetId),
    selectEventSections(state, page),
    preferredSectionId,
  );
  return item ? toFocusKey({ ...page, gymnastId: item.id }) : null;
}

/**
 * Moves the focus through `page`, and stores each score when the focus moves on. A blur alone stores
 * nothing, because locking the app blurs a half-typed score. The handlers read the store, so that
 * they keep their identity and storing a score re-renders no other row.
 */
export default function useScoringFocus(page, listRef) {
  const store = useStore();
  const dispatch = useDispatch();
  const navigation = useStableNavigation();
  const { recordTap, isDoubleTap } = useDoubleTapGuard();
  const focusRegistry = useFocusRegistry(() => findInitialKey(store.getState(), page));
  // The gymnast on whom Next reached the end of the list.
  const [lastGymnastId, setLastGymnastId] = useState();
  const [numberText, setNumberText] = useState('');
  const foundGymnastIdRef = useRef(null);

  useEffect(
    () =>
      focusRegistry.subscribe((previousKey) => {
        const routineKey = parseFocusKey(previousKey);
        if (routineKey) dispatch(saveScoreDraft(routineKey));
        else setNumberText('');
      }),
    [focusRegistry, dispatch],
  );

  useCalculatorListener((routineKey) => {
    focusRegistry.setFocusedKey(toFocusKey(routineKey));
    listRef.current.scrollToGymnast(routineKey.gymnastId);
  });

  const getCurrentRoutineKey = () => parseFocusKey(focusRegistry.getFocusedKey());
  const isInvalid = (routineKey) => selectIsDraftInvalid(store.getState(), routineKey);
  const listInvalidKeys = () => listDraftKeys(store.getState(), page).filter(isInvalid);

  function focusGymnast(gymnastId) {
    const isMounted = focusRegistry.focusInput(toFocusKey({ ...page, gymnastId }));
    if (!isMounted) listRef.current.scrollToGymnast(gymnastId);
  }

  function addSubstitute({ lineupKey, replacedId }, gymnastId) {
    const getSectionId = () => selectGymnastSection(store.getState(), page, gymnastId)?.id;
    const previousSectionId = getSectionId();
    dispatch(addToLineup(page.meetId, lineupKey, gymnastId, replacedId));
    if (getSectionId() === previousSectionId) focusGymnast(gymnastId);
    else focusRegistry.focusOnMount(toFocusKey({ ...page, gymnastId }));
  }

  function revealError(routineKey) {
    dispatch(draftFinalized(routineKey));
    focusGymnast(routineKey.gymnastId);
  }

  function saveCurrentScore() {
    const routineKey = getCurrentRoutineKey();
    if (routineKey) dispatch(saveScoreDraft(routineKey));
  }

  /** Returns false, and focuses the field, if an invalid score remains. */
  function savePage() {
    saveCurrentScore();
    const [invalidKey] = listInvalidKeys();
    if (invalidKey) revealError(invalidKey);
    return !invalidKey;
  }

  function discardInvalidDrafts() {
    for (const { meetId, gymnastId, eventId } of listInvalidKeys()) {
      dispatch(draftsDiscarded({ meetId, gymnastId, kinds: ['scores'], columnId: eventId }));
    }
  }

  function focusNext() {
    const routineKey = getCurrentRoutineKey();
    if (!routineKey || isDoubleTap()) return;
    recordTap();
    const nextGymnastId = selectNextGymnastId(store.getState(), page, routineKey.gymnastId);
    if (isInvalid(routineKey)) {
      revealError(routineKey);
    } else if (routineKey.gymnastId === foundGymnastIdRef.current) {
      // Score cards arrive in any order, so the next one is looked up too.
      foundGymnastIdRef.current = null;
      focusRegistry.focusInput(NUMBER_FOCUS_KEY);
    } else if (nextGymnastId) {
      focusGymnast(nextGymnastId);
    } else {
      setLastGymnastId(routineKey.gymnastId);
      focusRegistry.clearFocus();
    }
  }

  function focusPrevious() {
    const ids = listGymnastIds(store.getState(), page);
    const routineKey = getCurrentRoutineKey();
    const gymnastId = routineKey
      ? ids[ids.indexOf(routineKey.gymnastId) - 1]
      : (lastGymnastId ?? ids.at(-1));
    if (gymnastId) focusGymnast(gymnastId);
  }

  function focusNumberedGymnast() {
    const entry = findEntryByNumber(selectEventSections(store.getState(), page), numberText);
    recordTap();
    foundGymnastIdRef.current = entry?.id;
    if (entry) focusGymnast(entry.id);
    else focusRegistry.focusInput(NUMBER_FOCUS_KEY);
  }

  /** Without `gymnastId`, the event opens on its first open routine. */
  function openEvent({ eventId, gymnastId }) {
    if (!savePage()) return;
    const state = store.getState();
    const nextPage = { ...page, eventId };
    const section = selectGymnastSection(
      state,
      page,
      getCurrentRoutineKey()?.gymnastId ?? lastGymnastId,
    );
    const focusKey = gymnastId
      ? toFocusKey({ ...nextPage, gymnastId })
      : findInitialKey(state, nextPage, section?.id);
    setLastGymnastId(undefined);
    foundGymnastIdRef.current = null;
    if (focusKey === null) focusRegistry.clearFocus();
    else if (eventId === page.eventId) focusGymnast(parseFocusKey(focusKey).gymnastId);
    else focusRegistry.focusInput(focusKey);
    navigation.setParams({ eventId });
  }

  /** Like openEvent, for a button that leads elsewhere as soon as it has been pressed. */
  function openTarget(target) {
    if (isDoubleTap()) return;
    recordTap();
    if (target) openEvent(target);
    else navigation.goBack();
  }

  return {
    focusRegistry,
    lastGymnastId,
    numberText,
    setNumberText,
    addSubstitute,
    focusGymnast,
    focusNext,
    focusPrevious,
    focusNumberedGymnast,
    openEvent,
    openTarget,
    saveCurrentScore,
    savePage,
    discardInvalidDrafts,
  };
}

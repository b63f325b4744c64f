import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { useStore } from 'react-redux';
import {
  draftFinalized,
  draftsDiscarded,
  selectIsDraftInvalid,
  selectStoredValues,
} from '../../redux';
import useFocusRegistry from '../hooks/useFocusRegistry';

/**
 * Manages the focus and the drafts of a scoring screen. `fields` is `[{ key, gymnastId, eventId }]`
 * in screen order. The first empty field is focused whenever `pageKey` changes. `scrollToField` is
 * called for a target that a virtualized list has yet to mount.
 */
export default function useScoreFields({ meetId, fields, pageKey, scrollToField }) {
  const store = useStore();
  const focusRegistry = useFocusRegistry();

  // Done on mount and not on unmount, because a closed screen unmounts only after its animation, by
  // which time the next one may hold new drafts.
  useLayoutEffect(() => {
    store.dispatch(draftsDiscarded());
  }, [store]);

  const findFirstEmptyField = () =>
    fields.find(
      ({ gymnastId, eventId }) =>
        !(eventId in selectStoredValues(store.getState(), meetId, gymnastId)),
    ) ?? fields[0];

  const [initialField] = useState(findFirstEmptyField);

  function jumpToField(field) {
    if (!focusRegistry.focusInput(field.key)) scrollToField?.(field);
  }

  const focusFirstEmptyField = useEffectEvent(() => {
    if (fields.length > 0) jumpToField(findFirstEmptyField());
  });

  useEffect(() => {
    focusFirstEmptyField();
  }, [pageKey]);

  const getFocusedIndex = () =>
    fields.findIndex((field) => field.key === focusRegistry.getFocusedKey());

  /** Returns false if there is no field at `offset` from the focused one. */
  function moveFocus(offset) {
    const target = fields[getFocusedIndex() + offset];
    if (target) jumpToField(target);
    return Boolean(target);
  }

  /** Reveals and focuses the first invalid one of `candidates`. Returns true if all are valid. */
  function reportValidity(candidates = fields) {
    const invalidField = candidates.find(({ gymnastId, eventId }) =>
      selectIsDraftInvalid(store.getState(), gymnastId, eventId),
    );
    if (!invalidField) return true;
    store.dispatch(
      draftFinalized({ gymnastId: invalidField.gymnastId, eventId: invalidField.eventId }),
    );
    jumpToField(invalidField);
    return false;
  }

  const reportFocusedValidity = () =>
    reportValidity(fields.filter((field) => field.key === focusRegistry.getFocusedKey()));

  return { focusRegistry, initialField, moveFocus, reportValidity, reportFocusedValidity };
}

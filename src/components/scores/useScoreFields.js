import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'react-redux';
import {
  draftFinalized,
  draftsDiscarded,
  selectIsDraftInvalid,
  selectStoredValues,
} from '../../redux';
import { useFocusRegistry } from '../ui';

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
    );

  const [initialField] = useState(findFirstEmptyField);

  function jumpToField(field) {
    if (!focusRegistry.focusInput(field.key)) scrollToField?.(field);
  }

  const focusFirstEmptyField = useEffectEvent(() => {
    const field = findFirstEmptyField();
    if (field) {
      jumpToField(field);
    } else {
      // Focusing a stored score selects it, and the next key would replace it.
      focusRegistry.setFocusedKey(null);
      Keyboard.dismiss();
    }
  });

  useEffect(() => {
    focusFirstEmptyField();
  }, [pageKey]);

  const isFocused = (field) => field.key === focusRegistry.getFocusedKey();

  /** Returns false if there is no field at `offset` from the focused one. */
  function moveFocus(offset) {
    const target = fields[fields.findIndex(isFocused) + offset];
    if (target) jumpToField(target);
    return Boolean(target);
  }

  /** Reveals and focuses the first invalid one of `candidates`. Returns true if all are valid. */
  function reportValidity(candidates = fields) {
    const invalidField = candidates.find(({ gymnastId, eventId }) =>
      selectIsDraftInvalid(store.getState(), gymnastId, eventId),
    );
    if (!invalidField) return true;
    store.dispatch(draftFinalized(invalidField));
    jumpToField(invalidField);
    return false;
  }

  const reportFocusedValidity = () => reportValidity(fields.filter(isFocused));

  return { focusRegistry, initialField, moveFocus, reportValidity, reportFocusedValidity };
}

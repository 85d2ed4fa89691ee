import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

const FORM_ROUTE_NAMES = ['AddItem', 'EditItem'];

/**
 * Controls how the item form is left. While `hasChanges`, leaving by Close, Back or a gesture is
 * blocked until `confirmDiscard`. `submitAndExit(submit)` leaves when `submit` returns true, and
 * ignores every later call, so a double tap saves once.
 */
export function useFormExit(hasChanges) {
  const navigation = useNavigation();
  const hasSubmittedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (hasSubmittedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function submitAndExit(submit) {
    if (hasSubmittedRef.current || !submit()) return;
    hasSubmittedRef.current = true;

    // app://add can open this form on top of another one, whose draft must survive.
    const formRoutes = navigation
      .getState()
      .routes.filter(({ name }) => FORM_ROUTE_NAMES.includes(name));
    if (formRoutes.length > 1) navigation.goBack();
    else navigation.popTo('Checklist');
  }

  return {
    submitAndExit,
    isDiscardPending: blockedAction !== null,
    confirmDiscard: () => navigation.dispatch(blockedAction),
    dismissDiscard: () => setBlockedAction(null),
  };
}

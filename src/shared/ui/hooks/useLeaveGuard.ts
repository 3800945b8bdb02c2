import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import type { Navigation } from '../routes';
import { useAppNavigation } from './useAppNavigation';
import { DISCARD_CHANGES, useConfirm } from './useConfirm';

const goBack = (to: Navigation) => to.goBack();

/**
 * Asks before any way of going back drops a changed form. The function it
 * returns leaves without asking, for when the form has been saved.
 */
export function useLeaveGuard(isChanged: boolean, onDiscard?: () => void) {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const released = useRef(false);

  usePreventRemove(isChanged, async ({ data }) => {
    if (released.current) {
      navigation.dispatch(data.action);
    } else if (await confirm(DISCARD_CHANGES)) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  return (go = goBack) => {
    released.current = true;
    go(navigation);
  };
}

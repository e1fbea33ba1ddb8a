import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useConfirm } from './confirmation';

/** Asks before the screen is left while `hasEdits`. Call the returned function before leaving after a save. */
export function useDiscardGuard(hasEdits: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isReleasedRef = useRef(false);
  usePreventRemove(hasEdits, async ({ data }) => {
    const question = {
      title: 'Discard changes?',
      message: "What you entered won't be saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    };
    if (isReleasedRef.current || (await confirm(question))) navigation.dispatch(data.action);
  });
  return () => {
    isReleasedRef.current = true;
  };
}

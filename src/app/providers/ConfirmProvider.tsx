import { type ReactNode, useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../shared/ui/components/Button';
import { Dialog } from '../../shared/ui/components/Dialog';
import { Text } from '../../shared/ui/components/Text';
import {
  type Confirm,
  ConfirmContext,
  type Question,
} from '../../shared/ui/hooks/useConfirm';

interface OpenQuestion extends Question {
  resolve(isConfirmed: boolean): void;
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [question, setQuestion] = useState<OpenQuestion | null>(null);

  const confirm = useCallback<Confirm>(asked => {
    Keyboard.dismiss();
    return new Promise(resolve =>
      setQuestion(unanswered => {
        // Whoever waits on a question that is being covered would wait for ever.
        unanswered?.resolve(false);
        return { ...asked, resolve };
      }),
    );
  }, []);

  function answer(isConfirmed: boolean) {
    setQuestion(null);
    question?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        <Dialog
          title={question.title}
          onClose={() => answer(false)}
          actions={
            <>
              <Button
                label={question.cancelLabel ?? 'Cancel'}
                kind="secondary"
                onPress={() => answer(false)}
              />
              <Button
                label={question.confirmLabel}
                kind={question.isHarmless ? 'primary' : 'danger'}
                onPress={() => answer(true)}
              />
            </>
          }
        >
          <Text colour="secondary">{question.message}</Text>
        </Dialog>
      )}
    </ConfirmContext>
  );
}

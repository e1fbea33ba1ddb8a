import { type ReactNode } from 'react';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { create } from 'zustand';

import { BACKDROP_COLOR, defineStyles, radii, space, ThemeProvider, useTheme, type AccentName } from '@/theme';

import { Button, ButtonRow } from './Button';
import { Text } from './Text';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OpenQuestion extends Question {
  accent: AccentName;
  resolve: (isConfirmed: boolean) => void;
}

const useQuestionStore = create<{ question: OpenQuestion | null }>(() => ({ question: null }));

export function answerQuestion(isConfirmed: boolean): void {
  useQuestionStore.getState().question?.resolve(isConfirmed);
  useQuestionStore.setState({ question: null });
}

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const accent = useTheme().accentName;
  return (question) =>
    new Promise((resolve) => {
      answerQuestion(false);
      Keyboard.dismiss();
      useQuestionStore.setState({ question: { ...question, accent, resolve } });
    });
}

export function ConfirmationHost(): ReactNode {
  const styles = useStyles();
  const question = useQuestionStore((state) => state.question);
  if (!question) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => answerQuestion(false)}
    >
      <ThemeProvider accent={question.accent}>
        <View style={styles.backdrop}>
          <View role="alertdialog" aria-label={question.title} aria-modal style={styles.dialog}>
            <ScrollView bounces={false} contentContainerStyle={styles.texts}>
              <Text role="heading" variant="heading">
                {question.title}
              </Text>
              <Text color="textMuted">{question.message}</Text>
            </ScrollView>
            <ButtonRow>
              <Button
                label={question.cancelLabel ?? 'Cancel'}
                variant="secondary"
                onPress={() => answerQuestion(false)}
              />
              <Button
                label={question.confirmLabel}
                variant={question.isDestructive ? 'danger' : 'primary'}
                onPress={() => answerQuestion(true)}
              />
            </ButtonRow>
          </View>
        </View>
      </ThemeProvider>
    </Modal>
  );
}

const useStyles = defineStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: BACKDROP_COLOR,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    gap: space.xl,
    padding: space.lg + space.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  texts: { gap: space.sm },
}));

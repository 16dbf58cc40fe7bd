import {createContext, useCallback, useContext, useState} from 'react';
import {Keyboard} from 'react-native';
import {Dialog} from './Dialog.js';
import {Text} from './Text.js';

const ConfirmContext = createContext(null);

/** `await confirm({title, text, confirmLabel, cancelLabel?})` is true if she agreed. */
export function useConfirm() {
  return useContext(ConfirmContext);
}

export function ConfirmProvider({children}) {
  const [question, setQuestion] = useState(null);

  const confirm = useCallback((wording) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setQuestion({...wording, resolve}));
  }, []);

  function answer(agreed) {
    setQuestion(null);
    question.resolve(agreed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        <Dialog
          title={question.title}
          confirmLabel={question.confirmLabel}
          cancelLabel={question.cancelLabel}
          onConfirm={() => answer(true)}
          onCancel={() => answer(false)}
        >
          <Text>{question.text}</Text>
        </Dialog>
      )}
    </ConfirmContext>
  );
}

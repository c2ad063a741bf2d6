import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput, TextInputProps} from 'react-native';
import type {CodeKind} from '../../platform/types';
import {IconButton} from '../common/IconButton';
import {TextField} from '../common/TextField';

const MAX_TEXT_LENGTH = 500;

interface TypedCodeFieldProps {
  kind: CodeKind;
  shouldFocus: boolean;
  onSubmit: (text: string) => unknown;
}

/** Keeps the focus after Enter, because a USB scanner types one code after another. */
export function TypedCodeField({
  kind,
  shouldFocus,
  onSubmit,
}: TypedCodeFieldProps): ReactElement {
  const {t} = useTranslation();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [input, setInput] = useState<{
    text: string;
    selection?: TextInputProps['selection'];
  }>({text: ''});
  const textKey = kind === 'isbn' ? 'scan.typedIsbn' : 'scan.typedCode';

  useEffect(() => {
    if (shouldFocus) {
      inputRef.current?.focus();
    }
  }, [shouldFocus]);

  async function submitText(): Promise<void> {
    const text = input.text.trim();
    setInput({text: ''});
    if (text && (await onSubmit(text)) === false) {
      // Selected, so that a person can correct it and a scanner overwrites it.
      setInput(current =>
        current.text
          ? current
          : {text, selection: {start: 0, end: text.length}},
      );
    }
  }

  return (
    <TextField
      ref={inputRef}
      label={t(`${textKey}.label`)}
      hint={t(`${textKey}.hint`)}
      icon="keyboard"
      value={input.text}
      selection={input.selection}
      maxLength={MAX_TEXT_LENGTH}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      keyboardType="ascii-capable"
      returnKeyType="go"
      blurOnSubmit={false}
      onChangeText={text => setInput({text})}
      onSelectionChange={() => setInput(({text}) => ({text}))}
      onSubmitEditing={submitText}
      trailing={
        <IconButton
          icon="arrow-forward"
          label={t(`${textKey}.submit`)}
          disabled={!input.text.trim()}
          onPress={submitText}
        />
      }
    />
  );
}

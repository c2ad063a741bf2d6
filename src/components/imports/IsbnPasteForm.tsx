import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../common/Button';
import {TextField} from '../common/TextField';

interface IsbnPasteFormProps {
  text: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function IsbnPasteForm({
  text,
  error,
  onChangeText,
  onSubmit,
}: IsbnPasteFormProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <TextField
        label={t('imports.isbns.pasteLabel')}
        hint={t('imports.isbns.pasteHint')}
        error={error}
        multiline
        autoCapitalize="characters"
        autoCorrect={false}
        value={text}
        onChangeText={onChangeText}
      />
      <Button
        variant="outlined"
        icon="playlist-add"
        title={t('imports.isbns.addToBatch')}
        disabled={text.trim() === ''}
        onPress={onSubmit}
      />
    </>
  );
}

import {useState, type ReactElement, type ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {Platform, StyleSheet, TextInput, View} from 'react-native';
import type {ZodType} from 'zod';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useZodForm} from '../../hooks/useZodForm';
import {layoutStyles, sizes, spacing, useColors} from '../../theme';
import {Button} from '../common/Button';
import {FieldMessage} from '../common/FieldMessage';
import {useFieldStyles} from '../common/fieldStyles';
import {useDiscardGuard} from '../common/useDiscardGuard';
import {SubmitError} from '../forms/SubmitError';

const LINE_HEIGHT = 22;
const MAX_VISIBLE_LINES = 5;

interface ComposerProps {
  /** The accessible name and the placeholder. */
  label: string;
  submitTitle: string;
  schema: ZodType<{text: string}, {text?: string}>;
  /** The text is cleared when this resolves, and kept when it rejects. */
  onSubmit: (text: string) => Promise<unknown>;
  /** Allows blank text. */
  hasAttachments?: boolean;
  isSubmitDisabled?: boolean;
  /** Shown at the left of the field. */
  leading?: ReactNode;
}

/** A pill-shaped field that grows with its text, and its submit button. */
export function Composer({
  label,
  submitTitle,
  schema,
  onSubmit,
  hasAttachments = false,
  isSubmitDisabled = false,
  leading,
}: ComposerProps): ReactElement {
  const colors = useColors();
  const fieldStyles = useFieldStyles();
  const isOnline = useIsOnline();
  const [isFocused, setIsFocused] = useState(false);
  const [contentHeight, setContentHeight] = useState<number>(sizes.touchTarget);
  const {form, control, ...submission} = useZodForm({
    schema,
    defaultValues: {text: ''},
    onSubmit: handleSubmit,
  });
  const {field, fieldState} = useController({control, name: 'text'});
  const draft = field.value ?? '';
  const hasContent = hasAttachments || draft.trim() !== '';
  useDiscardGuard(hasContent);

  async function handleSubmit({text}: {text: string}): Promise<void> {
    await onSubmit(text);
    // Text that was typed during the request stays in the field.
    form.reset({text: form.getValues('text')?.replace(text, '').trimStart()});
  }

  return (
    <View style={layoutStyles.compactColumn}>
      <View style={styles.row}>
        {leading}
        <View
          style={[
            fieldStyles.outline,
            styles.pill,
            isFocused && fieldStyles.focused,
            fieldState.invalid && fieldStyles.invalid,
          ]}>
          <TextInput
            ref={field.ref}
            aria-label={label}
            aria-invalid={fieldState.invalid}
            placeholder={label}
            placeholderTextColor={colors.secondaryText}
            multiline
            value={draft}
            onChangeText={field.onChange}
            onContentSizeChange={({nativeEvent}) =>
              setContentHeight(nativeEvent.contentSize.height)
            }
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[
              fieldStyles.input,
              styles.input,
              // A native input grows by itself; a textarea does not.
              Platform.OS === 'web' && {
                height: draft ? contentHeight : sizes.touchTarget,
              },
            ]}
          />
        </View>
        <Button
          compact
          title={submitTitle}
          loading={submission.isSubmitting}
          disabled={!hasContent || !isOnline || isSubmitDisabled}
          onPress={submission.submit}
        />
      </View>
      <FieldMessage error={fieldState.error?.message} />
      <SubmitError form={submission} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  pill: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    borderRadius: sizes.touchTarget / 2,
  },
  input: {
    maxHeight: sizes.touchTarget + LINE_HEIGHT * (MAX_VISIBLE_LINES - 1),
    paddingVertical: (sizes.touchTarget - LINE_HEIGHT) / 2,
    lineHeight: LINE_HEIGHT,
  },
});

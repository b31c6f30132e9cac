import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput as NativeTextInput, TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';

import { countCodePoints } from '@/shared/forms';
import { createThemedStyles, radius, sizes, spacing, typography, useTheme } from '@/shared/theme';

import { Column, Row } from './layout';
import { Text } from './text';

const MULTILINE_MIN_HEIGHT = 120;

type InheritedProps = Omit<
  TextInputProps,
  'maxLength' | 'style' | 'selectionColor' | 'cursorColor' | 'placeholderTextColor'
>;

export interface TextFieldProps extends InheritedProps {
  label: string;
  value: string;
  /** Shown below the field while there is no error. */
  hint?: string;
  error?: string;
  optional?: boolean;
  /** Shows a counter in code points. Longer text is kept, so that a paste is never cut off. */
  characterLimit?: number;
  /** `code` centres large, spaced digits. */
  variant?: 'default' | 'code';
  ref?: Ref<NativeTextInput>;
}

export function TextField({
  label,
  hint,
  error,
  optional = false,
  characterLimit,
  variant = 'default',
  ref,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const characterCount = countCodePoints(inputProps.value);

  return (
    <Column gap="sm">
      <Row justify="space-between">
        <FieldLabel label={label} optional={optional} />
        {characterLimit !== undefined && (
          <Text
            variant="label"
            weight="regular"
            color={characterCount > characterLimit ? 'error' : 'textSecondary'}
          >
            {t('field.counter', { length: characterCount, limit: characterLimit })}
          </Text>
        )}
      </Row>
      <TextInput
        {...inputProps}
        ref={ref}
        mode="outlined"
        aria-label={label}
        accessibilityHint={error ?? hint}
        error={Boolean(error)}
        placeholderTextColor={colors.textSecondary}
        outlineStyle={styles.outline}
        style={[styles.input, inputProps.editable === false && styles.readOnly]}
        contentStyle={[
          inputProps.multiline ? styles.multiline : styles.singleLine,
          variant === 'code' && styles.code,
        ]}
        dense
      />
      <FieldMessage hint={hint} error={error} />
    </Column>
  );
}

/** The label above a field. */
export function FieldLabel({ label, optional = false }: { label: string; optional?: boolean }) {
  const { t } = useTranslation();
  return (
    <Row gap="sm" wrap fill>
      <Text variant="caption" weight="medium">
        {label}
      </Text>
      {optional && (
        <Text variant="caption" color="textSecondary">
          {t('field.optional')}
        </Text>
      )}
    </Row>
  );
}

/** The line below a field: its error if it has one, otherwise its hint. */
export function FieldMessage({ hint, error }: { hint?: string; error?: string }) {
  if (error) {
    return (
      <Text role="alert" aria-live="polite" variant="caption" color="error">
        {error}
      </Text>
    );
  }
  if (!hint) return null;
  return (
    <Text variant="caption" color="textSecondary">
      {hint}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: { fontSize: typography.body.fontSize, backgroundColor: colors.surface },
  readOnly: { backgroundColor: colors.surfaceVariant },
  outline: { borderRadius: radius.control },
  // Paper fixes the height, which would clip text at a large font scale.
  singleLine: { height: 'auto', minHeight: sizes.input, includeFontPadding: false },
  multiline: {
    minHeight: MULTILINE_MIN_HEIGHT,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: typography.body.lineHeight,
  },
  code: { ...typography.title, minHeight: 64, letterSpacing: spacing.sm, textAlign: 'center' },
}));

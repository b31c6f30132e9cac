import FileText from 'lucide-react-native/icons/file-text';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import type { MessageReport } from '@/shared/api';
import { sendMessageBodyTextMax } from '@/shared/api/generated/limits/messages';
import { Column, FieldMessage, Icon, IconButton, Row, Text } from '@/shared/components';
import { countCodePoints } from '@/shared/forms';
import { useProblemMessages } from '@/shared/i18n';
import { createThemedStyles, radius, sizes, spacing, typography, useTheme } from '@/shared/theme';

import { useMessageDraft } from '../hooks/use-message-draft';
import { useSendMessage } from '../queries';

const MAX_INPUT_HEIGHT = 140;

interface MessageComposerProps {
  assignmentId: string;
  /** The report that the next message refers to. */
  report: MessageReport | undefined;
  onRemoveReport: () => void;
}

export function MessageComposer({ assignmentId, report, onRemoveReport }: MessageComposerProps) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const { colors } = useTheme();
  const { getErrorMessage } = useProblemMessages();
  const { draft, setText, removeSentText } = useMessageDraft(assignmentId);
  const sendMutation = useSendMessage(assignmentId);

  const length = countCodePoints(draft?.text ?? '');
  const excessLength = length - sendMessageBodyTextMax;

  function sendDraft() {
    if (!draft) return;
    sendMutation.mutateAsync({ id: draft.id, text: draft.text.trim(), reportId: report?.id }).then(
      () => removeSentText(draft.text),
      // `sendMutation.error` shows the failure, and the text stays for another attempt.
      () => undefined,
    );
  }

  function getErrorText() {
    if (excessLength > 0) return t('tooLong', { count: excessLength });
    if (sendMutation.isError) return t('notSent', { reason: getErrorMessage(sendMutation.error) });
    return undefined;
  }

  return (
    <Column gap="sm">
      {report && (
        <Row gap="sm" style={styles.report}>
          <Icon icon={FileText} color="primary" size={sizes.iconSmall} />
          <Column fill>
            <Text variant="caption" weight="medium" color="primary" numberOfLines={1}>
              {t('aboutReport', { title: report.title })}
            </Text>
          </Column>
          <IconButton icon={X} color="primary" label={t('removeReport')} onPress={onRemoveReport} />
        </Row>
      )}
      <FieldMessage error={getErrorText()} />
      <Row gap="sm" align="flex-end">
        <TextInput
          multiline
          autoFocus={report !== undefined}
          aria-label={t('inputLabel')}
          placeholder={t('placeholder')}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          value={draft?.text ?? ''}
          onChangeText={setText}
          style={styles.input}
        />
        <IconButton
          icon={SendHorizontal}
          variant="filled"
          label={t('send')}
          loading={sendMutation.isPending}
          disabled={length === 0 || excessLength > 0}
          onPress={sendDraft}
        />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  report: {
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.primaryContainer,
  },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.text,
    includeFontPadding: false,
  },
}));

import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Assignment, FeatureSuggestion } from '@/shared/api';
import { tickFeatureBodyNoteMax } from '@/shared/api/generated/limits/readiness';
import {
  Card,
  CheckboxRow,
  Column,
  confirm,
  IconButton,
  Notice,
  Row,
  useShowError,
} from '@/shared/components';
import { createOptionalTextSchema } from '@/shared/forms';
import { spacing } from '@/shared/theme';

import { useFeatureTick } from '../hooks/use-feature-tick';
import { TextSheet } from './text-sheet';

const noteSchema = createOptionalTextSchema(tickFeatureBodyNoteMax);

interface FeatureTickProps {
  assignment: Assignment;
  suggestion: FeatureSuggestion;
}

/** Ticks today's feature. Saving a note also ticks it. */
export function FeatureTick({ assignment, suggestion }: FeatureTickProps) {
  const { t } = useTranslation('readiness');
  const showError = useShowError();
  const { tick, saveTick } = useFeatureTick(assignment, suggestion);
  const [isWritingNote, setIsWritingNote] = useState(false);
  const { title } = suggestion;
  const { note } = tick;

  async function changeTick(isTicked: boolean) {
    const isConfirmed =
      !note ||
      (await confirm({
        title: t('tester.untickTitle'),
        message: t('tester.untickMessage'),
        confirmLabel: t('tester.untickConfirm'),
        destructive: true,
      }));
    if (isConfirmed) await saveTick({ isTicked }).catch(showError);
  }

  return (
    <Card variant="inset" style={{ paddingVertical: 0, paddingRight: spacing.xs }}>
      <Row gap="xs">
        <Column fill>
          <CheckboxRow
            label={t('tester.tried', { title })}
            checked={tick.isTicked}
            onChange={(isTicked) => void changeTick(isTicked)}
          />
        </Column>
        <IconButton
          icon={note ? MessageSquareText : MessageSquarePlus}
          color="primary"
          label={note ? t('tester.editNote') : t('tester.addNote')}
          onPress={() => setIsWritingNote(true)}
        />
      </Row>
      {isWritingNote && (
        <TextSheet
          title={t('tester.noteTitle')}
          name="note"
          label={title}
          hint={t('tester.noteHint')}
          initialText={note}
          multiline
          characterLimit={tickFeatureBodyNoteMax}
          schema={noteSchema}
          savedMessage={t('tester.noteSaved')}
          onSave={(text) => saveTick({ isTicked: true, note: text })}
          onClose={() => setIsWritingNote(false)}
        />
      )}
    </Card>
  );
}

interface TryTodayProps {
  assignment: Assignment;
  isOpenedToday: boolean;
}

/** Today's feature: a suggestion until the app is opened, then its tick. */
export function TryToday({ assignment, isOpenedToday }: TryTodayProps) {
  const { t } = useTranslation('readiness');
  const suggestion = assignment.guidance?.suggestion;
  if (!suggestion) return null;
  if (isOpenedToday) {
    return <FeatureTick key={assignment.id} assignment={assignment} suggestion={suggestion} />;
  }
  return (
    <Notice
      message={t('tester.tryToday', { title: suggestion.title })}
      emphasis={t('tester.tryTodayLabel')}
    />
  );
}

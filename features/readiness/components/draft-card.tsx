import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApplicationDraft } from '@/shared/api';
import { saveApplicationAnswerBodyAnswerMax as answerLimit } from '@/shared/api/generated/limits/readiness';
import { Button, ButtonRow, Card, Notice, Text, useCopyText } from '@/shared/components';
import { countCodePoints, createOptionalTextSchema } from '@/shared/forms';

import { useSaveAnswer } from '../queries';
import { TextSheet } from './text-sheet';

const answerSchema = createOptionalTextSchema(answerLimit);

interface DraftCardProps {
  appId: string;
  draft: ApplicationDraft;
  isEditable: boolean;
}

/** One question of Google's form. The owner's own answer replaces the draft and its gaps. */
export function DraftCard({ appId, draft, isEditable }: DraftCardProps) {
  const { t } = useTranslation('readiness');
  const copyText = useCopyText();
  const saveAnswer = useSaveAnswer(appId, draft.question);
  const [isEditing, setIsEditing] = useState(false);
  const question = t(`application.question.${draft.question}`);
  const text = draft.answer ?? draft.text;

  function getButtonLabels(action: 'copy' | 'edit' | 'write') {
    const label = t(`application.${action}`);
    return { label, accessibilityLabel: t('application.actionFor', { action: label, question }) };
  }

  return (
    <Card>
      <Text role="heading" variant="cardTitle">
        {question}
      </Text>
      {text ? (
        <Card variant="inset">
          <Text selectable>{text}</Text>
          <Text variant="label" weight="regular" color="textSecondary">
            {t(draft.answer ? 'application.own' : 'application.draft', {
              length: countCodePoints(text),
              limit: answerLimit,
            })}
          </Text>
        </Card>
      ) : null}
      {!draft.answer && draft.gaps.length > 0 && (
        <Notice
          tone="warning"
          icon={CircleDashed}
          message={draft.gaps.map((gap) => t(`application.gap.${gap}`)).join(' ')}
        />
      )}
      {(isEditable || text !== undefined) && (
        <ButtonRow>
          {isEditable && (
            <Button
              {...getButtonLabels(text ? 'edit' : 'write')}
              variant="secondary"
              icon={Pencil}
              onPress={() => setIsEditing(true)}
            />
          )}
          {text ? (
            <Button
              {...getButtonLabels('copy')}
              variant="outline"
              icon={Copy}
              onPress={() => void copyText(text)}
            />
          ) : null}
        </ButtonRow>
      )}
      {isEditing && (
        <TextSheet
          title={t('application.sheetTitle')}
          name="answer"
          label={question}
          hint={draft.text && t('application.hint')}
          initialText={text}
          multiline
          characterLimit={answerLimit}
          schema={answerSchema}
          savedMessage={t('application.saved')}
          // An unchanged draft is not stored, so that it keeps following the facts.
          onSave={(answer) => saveAnswer.mutateAsync(answer === draft.text ? '' : answer)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}

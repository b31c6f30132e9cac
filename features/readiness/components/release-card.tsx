import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Release } from '@/shared/api';
import { saveReleaseNotesBodyNotesMax } from '@/shared/api/generated/limits/readiness';
import {
  Button,
  Card,
  Column,
  IconTile,
  Row,
  SectionHeader,
  StatusChip,
  Text,
} from '@/shared/components';
import { createOptionalTextSchema } from '@/shared/forms';
import { useFormatters } from '@/shared/i18n';

import { CHECK_ICONS } from '../check-appearance';
import { useSaveReleaseNotes } from '../queries';
import { TextSheet } from './text-sheet';

const notesSchema = createOptionalTextSchema(saveReleaseNotesBodyNotesMax);

interface ReleaseCardProps {
  appId: string;
  release: Release;
  isLatest: boolean;
}

export function ReleaseCard({ appId, release, isLatest }: ReleaseCardProps) {
  const { t } = useTranslation('readiness');
  const { formatDate } = useFormatters();
  const { versionCode, notes, testerCount, fixCount } = release;
  const saveNotes = useSaveReleaseNotes(appId, versionCode);
  const [isEditing, setIsEditing] = useState(false);
  const title = t('releases.version', { versionCode });
  const action = notes ? t('releases.editNotes') : t('releases.addNotes');

  return (
    <Card>
      <Row>
        <IconTile icon={CHECK_ICONS.updates} tone={isLatest ? 'primary' : 'neutral'} />
        <Column fill>
          <SectionHeader
            title={title}
            description={t('releases.firstSeen', { date: formatDate(release.firstSeenAt) })}
          />
        </Column>
      </Row>
      {notes ? <Text>{notes}</Text> : null}
      <Row wrap gap="sm">
        {isLatest && <StatusChip tone="success" label={t('releases.latest')} />}
        <StatusChip
          icon={CHECK_ICONS.testers}
          label={t('releases.testers', { count: testerCount })}
        />
        {fixCount > 0 && (
          <StatusChip icon={CHECK_ICONS.fixes} label={t('releases.fixes', { count: fixCount })} />
        )}
      </Row>
      <Button
        variant="secondary"
        icon={Pencil}
        label={action}
        accessibilityLabel={t('releases.notesFor', { action, versionCode })}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TextSheet
          title={title}
          name="notes"
          label={t('releases.label')}
          placeholder={t('releases.placeholder')}
          initialText={notes}
          multiline
          characterLimit={saveReleaseNotesBodyNotesMax}
          schema={notesSchema}
          savedMessage={t('releases.saved')}
          onSave={saveNotes.mutateAsync}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}

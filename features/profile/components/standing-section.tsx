import Activity from 'lucide-react-native/icons/activity';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/shared/api';
import { BottomSheet, ListRow, Notice, Row, StatTile } from '@/shared/components';

const explanations = [
  { key: 'score', icon: Activity },
  { key: 'rank', icon: Trophy },
  { key: 'completion', icon: CircleCheck },
] as const;

/** Rank and activity score, with a sheet that explains how they are computed. */
export function StandingSection({ member }: { member: Member }) {
  const { t } = useTranslation('profile');
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  return (
    <>
      <Row wrap align="stretch">
        <StatTile
          icon={Trophy}
          value={t('standing.rankValue', { rank: member.rank })}
          label={t('standing.rank.title')}
        />
        <StatTile icon={Activity} value={member.activityScore} label={t('standing.score.title')} />
      </Row>
      <Notice
        icon={Info}
        message={t('standing.summary')}
        action={{ label: t('standing.explain'), onPress: () => setIsExplanationOpen(true) }}
      />
      <BottomSheet
        visible={isExplanationOpen}
        onClose={() => setIsExplanationOpen(false)}
        title={t('standing.explain')}
      >
        {explanations.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`standing.${key}.title`)}
            description={t(`standing.${key}.description`)}
          />
        ))}
      </BottomSheet>
    </>
  );
}

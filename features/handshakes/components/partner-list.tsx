import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';

import type { App, SuggestedPartners } from '@/shared/api';
import {
  AppIcon,
  CheckboxRow,
  ListGroup,
  ListRow,
  REQUIRED_TESTER_COUNT,
  SectionHeader,
  useMemberLabels,
} from '@/shared/components';

import type { PartnerSelection } from '../hooks/use-partner-selection';

const ICON_SIZE = 44;

interface PartnerListProps {
  suggestions: SuggestedPartners;
  selection: PartnerSelection;
  disabled: boolean;
}

export function PartnerList({ suggestions, selection, disabled }: PartnerListProps) {
  const { t } = useTranslation('handshakes');
  const { formatName, formatCompletionRate } = useMemberLabels();
  const hasSelection = selection.selectedApps.length > 0;

  function describeApp({ owner, testerCount, price }: App): string {
    const values = {
      name: formatName(owner),
      completion: formatCompletionRate(owner),
      testers: t('testerCount', { testerCount, required: REQUIRED_TESTER_COUNT }),
    };
    return price ? t('partners.paidRow', { ...values, price }) : t('partners.row', values);
  }

  const selectAction = {
    label: t('partners.selectRecommended', { count: selection.recommendedCount }),
    onPress: selection.selectRecommended,
  };
  return (
    <>
      <ListGroup>
        <ListRow
          icon={Target}
          title={t('partners.missing', { count: suggestions.missingTesterCount })}
          description={t('partners.aim')}
        />
      </ListGroup>
      <SectionHeader
        title={t('partners.listTitle')}
        action={
          hasSelection ? { label: t('partners.clear'), onPress: selection.clear } : selectAction
        }
      />
      <ListGroup>
        {suggestions.items.map((app) => (
          <CheckboxRow
            key={app.id}
            label={app.name}
            description={describeApp(app)}
            leading={<AppIcon app={app} size={ICON_SIZE} />}
            checked={selection.isSelected(app)}
            disabled={disabled || (selection.isLimitReached && !selection.isSelected(app))}
            onChange={(isSelected) => selection.setSelected(app, isSelected)}
          />
        ))}
      </ListGroup>
    </>
  );
}

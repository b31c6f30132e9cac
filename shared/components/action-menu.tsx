import type { LucideIcon } from 'lucide-react-native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from './bottom-sheet';
import { IconButton } from './icon-button';
import { ListRow } from './list-row';

export interface MenuAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  description?: string;
  destructive?: boolean;
}

interface ActionMenuProps {
  /** Heads the sheet: the name of what the actions apply to. */
  title: string;
  actions: readonly MenuAction[];
  /** Names the button for screen readers. The default is "More actions". */
  label?: string;
  variant?: 'plain' | 'square';
  /** Shows a spinner while one of the actions runs. */
  loading?: boolean;
}

/** An overflow button that opens a sheet of secondary actions. */
export function ActionMenu({
  title,
  actions,
  label,
  variant = 'square',
  loading,
}: ActionMenuProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        variant={variant}
        loading={loading}
        label={label ?? t('actions.more')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet visible={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <View>
          {actions.map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              description={action.description}
              icon={action.icon}
              tone={action.destructive ? 'error' : 'primary'}
              trailing={null}
              onPress={() => {
                setIsOpen(false);
                action.onPress();
              }}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}

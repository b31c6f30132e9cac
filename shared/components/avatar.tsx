import User from 'lucide-react-native/icons/user';
import { View } from 'react-native';

import { getInitials } from '@/shared/i18n';
import { createThemedStyles, radius } from '@/shared/theme';

import { IconTile } from './icon';
import { Text } from './text';

const FONT_SIZE_RATIO = 0.34;

/** A member's initials. An empty `name`, which a deleted member has, shows a neutral figure. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const styles = useStyles();
  if (name === '') return <IconTile icon={User} tone="neutral" shape="circle" size={size} />;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text
        weight="semibold"
        color="primary"
        allowFontScaling={false}
        style={{ fontSize: size * FONT_SIZE_RATIO, lineHeight: size / 2 }}
      >
        {getInitials(name, 2)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primaryContainer,
  },
}));

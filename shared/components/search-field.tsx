import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { createThemedStyles, radius, sizes, typography, useTheme } from '@/shared/theme';

import { Icon } from './icon';
import { IconButton } from './icon-button';

interface SearchFieldProps {
  /** Also the label for screen readers. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <TextInput
        mode="outlined"
        dense
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        outlineStyle={styles.outline}
        contentStyle={styles.content}
      />
      <View style={styles.searchIcon}>
        <Icon icon={Search} />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton icon={X} label={t('actions.clearSearch')} onPress={() => onChangeText('')} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { justifyContent: 'center' },
  input: { fontSize: typography.body.fontSize, backgroundColor: colors.surface },
  outline: { borderRadius: radius.control },
  content: {
    height: 'auto',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 44,
    includeFontPadding: false,
  },
  searchIcon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
}));

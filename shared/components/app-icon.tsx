import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getInitials } from '@/shared/i18n';
import { useServices } from '@/shared/services';
import { appIconColors, radius } from '@/shared/theme';

import { Text } from './text';

const CORNER_RATIO = 0.29;
const FONT_SIZE_RATIO = 0.44;
const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 1_000_003;

function getBackgroundColor(seed: string) {
  const hash = Array.from(seed).reduce(
    (sum, character) => (sum * HASH_MULTIPLIER + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
  return appIconColors[hash % appIconColors.length];
}

interface AppIconProps {
  /** `iconUrl` is a path on the server, or the URI of a picked file. */
  app: { name: string; packageId?: string; iconUrl?: string };
  size?: number;
  /** `circle` fits inside a `TesterProgressRing`. */
  shape?: 'square' | 'circle';
}

/** An app's icon. Without one, or when it fails to load, its initial on its package id's colour. */
export function AppIcon({ app, size = 48, shape = 'square' }: AppIconProps) {
  const { apiUrl } = useServices();
  const [failedUri, setFailedUri] = useState<string>();
  const uri = app.iconUrl?.startsWith('/') ? apiUrl + app.iconUrl : app.iconUrl;
  const frame = {
    width: size,
    height: size,
    borderRadius: shape === 'circle' ? radius.full : size * CORNER_RATIO,
  };

  if (uri && uri !== failedUri) {
    return (
      <View aria-hidden style={[styles.frame, frame]}>
        <Image
          source={{ uri }}
          alt=""
          recyclingKey={uri}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }

  const backgroundColor = getBackgroundColor(app.packageId ?? app.name);
  return (
    <View aria-hidden style={[styles.frame, frame, { backgroundColor }]}>
      <Text
        color="onAppIcon"
        weight="semibold"
        allowFontScaling={false}
        style={{ fontSize: size * FONT_SIZE_RATIO, lineHeight: size }}
      >
        {getInitials(app.name, 1)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

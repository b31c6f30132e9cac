import { Image, type ImageProps } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/shared/components';
import { useApiImageSource, useIsOffline } from '@/shared/runtime';

interface ScreenshotProps extends Pick<
  ImageProps,
  'contentFit' | 'contentPosition' | 'allowDownscaling'
> {
  /** A path on the server, which is loaded with the member's token, or the URI of a picked file. */
  uri: string;
}

/** Fills its parent. An image that failed to load is tried again when the connection changes. */
export function Screenshot({ uri, ...imageProps }: ScreenshotProps) {
  return <ScreenshotAttempt key={`${uri} ${useIsOffline()}`} uri={uri} {...imageProps} />;
}

function ScreenshotAttempt({ uri, ...imageProps }: ScreenshotProps) {
  const serverSource = useApiImageSource(uri.startsWith('/') ? uri : undefined);
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.center]}>
      {hasFailed ? (
        <Icon icon={ImageOff} />
      ) : (
        <Image
          {...imageProps}
          source={serverSource ?? { uri }}
          alt=""
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ center: { alignItems: 'center', justifyContent: 'center' } });

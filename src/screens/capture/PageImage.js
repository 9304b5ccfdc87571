import { useQuery } from '@tanstack/react-query';
import { Image, StyleSheet, View } from 'react-native';

import { PAGE_COLORS } from '../../constants/pageColors';
import { useStorage } from '../../contexts/StorageContext';
import { getRotatedSize } from '../../lib/import/images/imageEdits';

/** Returns the largest size of a rotated draft page that fits inside `bounds`. */
export function fitPageSize(page, bounds) {
  const { width, height } = getRotatedSize(page, page.rotationDegrees);
  const scale = Math.max(0, Math.min(bounds.width / width, bounds.height / height));
  return { width: width * scale, height: height * scale };
}

/** The photo of a draft page, rotated, at `size` (see `fitPageSize`). */
export function PageImage({ page, size }) {
  const { files } = useStorage();
  const { data: uri } = useQuery({
    queryKey: ['fileUri', page.relativePath],
    queryFn: () => files.getUri(page.relativePath),
    staleTime: 'static',
  });
  const imageStyle = {
    ...getRotatedSize(size, page.rotationDegrees),
    transform: [{ rotate: `${page.rotationDegrees}deg` }],
  };

  return (
    <View style={[styles.paper, size]}>
      {/* "resize" decodes at the displayed size on Android, which keeps a long strip in memory. */}
      {uri && <Image source={{ uri }} resizeMethod="resize" aria-hidden style={imageStyle} />}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: PAGE_COLORS.day.background,
  },
});

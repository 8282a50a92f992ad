import type { Location } from '@trail-camera/contract/locations';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, spacing } from '../../ui';
import { LocationThumbnail } from './LocationThumbnail';
import { useDescribeLatestPicture } from './useDescribeLatestPicture';

export function LocationRow({ location, onPress }: { location: Location; onPress: () => void }): ReactNode {
  const describeLatestPicture = useDescribeLatestPicture();

  return (
    <ListRow
      leading={
        <View style={styles.thumbnail}>
          <LocationThumbnail picture={location.latestPicture} />
        </View>
      }
      title={location.name}
      subtitle={describeLatestPicture(location)}
      isEmphasized
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ thumbnail: { paddingVertical: spacing.md } });

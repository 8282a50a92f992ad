import type { Location } from '@trail-camera/contract/locations';
import type { Picture } from '@trail-camera/contract/pictures';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow, Sheet } from '../../../ui';
import { ActionBarButton } from '../ActionBarButton';
import { PartnerShareSheet } from './PartnerShareSheet';
import { useImageExport } from './useImageExport';

export function ShareAction({
  picture,
  location,
}: {
  picture: Picture;
  location: Location | undefined;
}): ReactNode {
  const { t } = useTranslation('picture');
  const { isBusy, shareImage, saveImage } = useImageExport(picture);
  const [openSheet, setOpenSheet] = useState<'menu' | 'partners' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function runExport(exportImage: () => Promise<void>): Promise<void> {
    closeSheet();
    return exportImage();
  }

  return (
    <>
      <ActionBarButton
        icon={Share}
        label={t('share.action')}
        isBusy={isBusy}
        isDisabled={isBusy}
        onPress={() => setOpenSheet('menu')}
      />
      <Sheet isOpen={openSheet === 'menu'} onClose={closeSheet} title={t('share.title')}>
        <View>
          {location && (
            <ListRow
              icon={Users}
              title={t('share.partners')}
              subtitle={t('share.partnersHint')}
              onPress={() => setOpenSheet('partners')}
            />
          )}
          <ListRow
            icon={Share}
            title={t('share.otherApp')}
            subtitle={t('share.noLocationData')}
            hasChevron={false}
            onPress={() => runExport(shareImage)}
          />
          <ListRow
            icon={Download}
            title={t('share.save')}
            subtitle={t('share.noLocationData')}
            hasChevron={false}
            onPress={() => runExport(saveImage)}
          />
        </View>
      </Sheet>
      {location && (
        <PartnerShareSheet
          isOpen={openSheet === 'partners'}
          onClose={closeSheet}
          picture={picture}
          location={location}
        />
      )}
    </>
  );
}

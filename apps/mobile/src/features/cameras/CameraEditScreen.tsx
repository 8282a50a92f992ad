import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type Camera, cameraChangesSchema } from '@trail-camera/contract/cameras';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { OfflineBanner } from '../../offline/OfflineBanner';
import {
  Button,
  ErrorNotice,
  FormTextField,
  Header,
  Screen,
  showToast,
  useUnsavedChangesGuard,
} from '../../ui';
import { LocationChoice } from './LocationChoice';
import { useUpdateCameraMutation } from './camerasApi';
import { CameraGuard } from './detail/CameraGuard';
import { useHasPermission, useLocationsWithPermission } from './usePermissions';

const formSchema = cameraChangesSchema.required();

function CameraEditForm({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation(['cameras', 'common']);
  const navigation = useNavigation();
  const [updateCamera, { error, isLoading }] = useUpdateCameraMutation();
  const canMove = useHasPermission(camera.locationId, 'camera:move');
  const destinations = useLocationsWithPermission('camera:move');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: camera.name, locationId: camera.locationId },
  });
  const allowLeaving = useUnsavedChangesGuard(formState.isDirty);

  const save = handleSubmit(async (changes) => {
    const result = await updateCamera({ ...changes, cameraId: camera.id });
    if (!result.error) {
      showToast(t('common:saved'));
      allowLeaving();
      navigation.goBack();
    }
  });

  return (
    <Screen
      header={
        <>
          <Header title={t('edit.title')} />
          <OfflineBanner />
        </>
      }
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={t('common:save')} isBusy={isLoading} onPress={save} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        errorText={t('form.nameError')}
        returnKeyType="done"
      />
      {canMove && destinations.length > 1 && (
        <Controller
          control={control}
          name="locationId"
          render={({ field }) => (
            <LocationChoice
              locations={destinations}
              value={field.value}
              onChange={field.onChange}
              hint={t('edit.moveHint')}
            />
          )}
        />
      )}
    </Screen>
  );
}

export function CameraEditScreen({ route }: ScreenProps<'CameraEdit'>): ReactNode {
  return (
    <CameraGuard cameraId={route.params.cameraId}>
      {(camera) => <CameraEditForm camera={camera} />}
    </CameraGuard>
  );
}

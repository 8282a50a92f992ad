import { zodResolver } from '@hookform/resolvers/zod';
import type { Location } from '@trail-camera/contract/locations';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type ApiError, toApiError } from '../../../api/apiError';
import { OfflineBanner } from '../../../offline/OfflineBanner';
import { useCameras } from '../../../offline/useCameras';
import { Button, ErrorNotice, Header, Screen, spacing, useUnsavedChangesGuard } from '../../../ui';
import { PairingStep } from '../../devices/pairing/PairingStep';
import { AddCameraFields } from './AddCameraFields';
import { CameraAddedStep } from './CameraAddedStep';
import { addCameraSchema, type AddCameraValues } from './addCameraSchema';
import { useAddCamera } from './useAddCamera';

type AddCameraFlowProps = {
  locations: Location[];
  initialLocationId: string;
};

/** Owns the form through all steps, so that its input survives a pairing that fails. */
export function AddCameraFlow({ locations, initialLocationId }: AddCameraFlowProps): ReactNode {
  const { t } = useTranslation('cameras');
  const { cameras } = useCameras();
  const { addCamera, createdCamera, pairing, cancelPairing } = useAddCamera();
  const [refusal, setRefusal] = useState<ApiError>();
  const { control, handleSubmit, setError, formState } = useForm<AddCameraValues>({
    resolver: zodResolver(addCameraSchema),
    defaultValues: {
      kind: 'own',
      name: t('form.defaultName', { number: cameras.length + 1 }),
      locationId: initialLocationId,
      deviceId: '',
      simType: 'own',
    },
  });
  const kind = useWatch({ control, name: 'kind' });
  const addedCamera = createdCamera ?? pairing?.camera;
  const hasTypedText = 'name' in formState.dirtyFields || 'deviceId' in formState.dirtyFields;
  useUnsavedChangesGuard(hasTypedText && !addedCamera && !pairing);

  const submit = handleSubmit(async (values) => {
    setRefusal(undefined);
    try {
      await addCamera(values);
    } catch (error) {
      const apiError = toApiError(error);
      if (apiError.code === 'device_unknown' || apiError.code === 'device_taken') {
        setError('deviceId', { type: apiError.code }, { shouldFocus: true });
      } else {
        setRefusal(apiError);
      }
    }
  });

  const header = (
    <>
      <Header title={t('add')} />
      <OfflineBanner />
    </>
  );
  if (addedCamera) {
    return <CameraAddedStep header={header} camera={addedCamera} />;
  }
  if (pairing) {
    return (
      <PairingStep
        header={header}
        progress={pairing}
        isRetrying={formState.isSubmitting}
        onRetry={submit}
        onEdit={cancelPairing}
      />
    );
  }
  return (
    <Screen header={header}>
      <AddCameraFields control={control} locations={locations} />
      {/* Not a fixed footer: on a small phone it would invite submitting before the location was seen. */}
      <View style={styles.actions}>
        <ErrorNotice error={refusal} />
        <Button label={t(`form.submit.${kind}`)} isBusy={formState.isSubmitting} onPress={submit} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 'auto', gap: spacing.sm },
});

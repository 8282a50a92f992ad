import { zodResolver } from '@hookform/resolvers/zod';
import { type CameraSettings, MAX_INTERVAL_SEC, MIN_INTERVAL_SEC } from '@trail-camera/contract/devices';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../../offline/useIsOnline';
import {
  Button,
  Card,
  ErrorNotice,
  FormTextField,
  Notice,
  SegmentedControl,
  showToast,
  Text,
  useUnsavedChangesGuard,
} from '../../../ui';
import { useSaveCameraSettingsMutation } from '../devicesApi';
import { settingsFormSchema, SUGGESTED_SETTINGS, toFormInput } from './settingsFormSchema';
import { useSettingsChoices } from './useSettingsChoices';

type SettingsFormProps = {
  cameraId: string;
  settings: CameraSettings | null;
};

export function SettingsForm({ cameraId, settings }: SettingsFormProps): ReactNode {
  const { t } = useTranslation('devices');
  const choices = useSettingsChoices();
  const isOnline = useIsOnline();
  const [saveSettings, { error, isLoading }] = useSaveCameraSettingsMutation();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(settingsFormSchema),
    values: toFormInput(settings ?? SUGGESTED_SETTINGS),
  });
  useUnsavedChangesGuard(formState.isDirty);

  const save = handleSubmit(async (values) => {
    Keyboard.dismiss();
    const result = await saveSettings({ ...values, cameraId });
    if (!result.error) {
      reset(toFormInput(values));
      // The state beside the section's title can be scrolled out of view.
      showToast(t('settings.sent'));
    }
  });
  const isResend = settings?.state === 'failed' && !formState.isDirty;

  return (
    <>
      <Card>
        {choices.map(({ name, label, options }) => (
          <View key={name} style={styles.field}>
            <Text variant="label">{label}</Text>
            <Controller
              control={control}
              name={name}
              render={({ field }) => (
                <SegmentedControl<string | number>
                  label={label}
                  options={options}
                  value={field.value}
                  onChange={field.onChange}
                  isDisabled={!isOnline}
                />
              )}
            />
          </View>
        ))}
        <FormTextField
          control={control}
          name="intervalSec"
          label={t('settings.interval.label')}
          suffix={t('settings.interval.unit')}
          hint={t('settings.interval.hint')}
          errorText={t('settings.interval.error', { min: MIN_INTERVAL_SEC, max: MAX_INTERVAL_SEC })}
          inputMode="numeric"
          returnKeyType="done"
          readOnly={!isOnline}
          selectTextOnFocus
        />
      </Card>
      {isOnline ? (
        <>
          <ErrorNotice error={error} />
          <Button
            label={t(isResend ? 'settings.resend' : 'settings.save')}
            isBusy={isLoading}
            onPress={save}
          />
        </>
      ) : (
        <Notice icon={CloudOff} title={t('settings.offline')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});

import { zodResolver } from '@hookform/resolvers/zod';
import { type Location, MAX_LOCATION_NOTE_LENGTH } from '@trail-camera/contract/locations';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getPhoneTimezone } from '../../../i18n/phoneTimezone';
import { OfflineBanner } from '../../../offline/OfflineBanner';
import { Button, ErrorNotice, FormTextField, Header, Screen, useUnsavedChangesGuard } from '../../../ui';
import { formatCoordinates } from '../coordinates';
import { useSaveLocationMutation } from '../locationsApi';
import { PositionField } from './PositionField';
import { TimezoneField } from './TimezoneField';
import { locationFormSchema } from './locationFormSchema';

type LocationFormProps = {
  /** Undefined for a new location. */
  location?: Location;
  onSaved: (location: Location) => void;
};

export function LocationForm({ location, onSaved }: LocationFormProps): ReactNode {
  const { t } = useTranslation('locations');
  const [saveLocation, { error, isLoading }] = useSaveLocationMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(locationFormSchema),
    defaultValues: {
      name: location?.name ?? '',
      coordinates: location ? formatCoordinates(location) : '',
      note: location?.note ?? '',
      timezone: location?.timezone ?? getPhoneTimezone(),
    },
  });
  const allowLeaving = useUnsavedChangesGuard(formState.isDirty);

  const submitForm = handleSubmit(async (input) => {
    const { data } = await saveLocation({ locationId: location?.id, input });
    if (data) {
      allowLeaving();
      onSaved(data);
    }
  });

  return (
    <Screen
      header={
        <>
          <Header title={t(location ? 'edit.title' : 'edit.newTitle')} />
          <OfflineBanner />
        </>
      }
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={t('edit.save')} isBusy={isLoading} onPress={submitForm} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('edit.name')}
        placeholder={t('edit.namePlaceholder')}
        returnKeyType="done"
        errorText={(errorType) => t(errorType === 'too_big' ? 'edit.nameTooLong' : 'edit.nameMissing')}
      />
      <Controller
        control={control}
        name="coordinates"
        render={({ field, fieldState }) => <PositionField field={field} errorType={fieldState.error?.type} />}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('edit.note')}
        placeholder={t('edit.notePlaceholder')}
        multiline
        errorText={t('edit.noteTooLong', { maxLength: MAX_LOCATION_NOTE_LENGTH })}
      />
      <Controller
        control={control}
        name="timezone"
        render={({ field, fieldState }) => (
          <TimezoneField
            timezone={field.value ?? ''}
            isInvalid={fieldState.invalid}
            onChange={field.onChange}
          />
        )}
      />
    </Screen>
  );
}

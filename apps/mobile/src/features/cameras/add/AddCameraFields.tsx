import { cameraKindSchema } from '@trail-camera/contract/cameras';
import type { Location } from '@trail-camera/contract/locations';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, Introduction, SegmentedControl } from '../../../ui';
import { LocationChoice } from '../LocationChoice';
import { DeviceFields } from './DeviceFields';
import type { AddCameraValues } from './addCameraSchema';

type AddCameraFieldsProps = {
  control: Control<AddCameraValues>;
  locations: Location[];
};

export function AddCameraFields({ control, locations }: AddCameraFieldsProps): ReactNode {
  const { t } = useTranslation('cameras');
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: locationId } = useController({ control, name: 'locationId' });

  return (
    <>
      <SegmentedControl
        label={t('form.kind')}
        options={cameraKindSchema.options.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      <Introduction title={t(`intro.${kind.value}.title`)} message={t(`intro.${kind.value}.message`)} />
      {kind.value === 'own' && <DeviceFields control={control} />}
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        hint={t('form.nameHint')}
        errorText={t('form.nameError')}
        selectTextOnFocus
        returnKeyType="done"
      />
      <LocationChoice locations={locations} value={locationId.value} onChange={locationId.onChange} />
    </>
  );
}

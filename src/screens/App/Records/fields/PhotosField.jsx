import { PhotoPicker } from '@components/organisms/PhotoPicker';

import { useFormField } from './useFormField';

export function PhotosField({ airportId }) {
  const { value, setValue } = useFormField('photoKeys');
  return <PhotoPicker airportId={airportId} photoKeys={value} onChange={setValue} />;
}

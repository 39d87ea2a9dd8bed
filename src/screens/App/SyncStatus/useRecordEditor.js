import { useNavigation } from '@react-navigation/native';

import { useLight } from '@hooks/useLight';
import { hasRecordEditor, openRecordEditor } from '@screens/App/Records/openRecordEditor';

/** Returns a function that opens the record's form, or undefined while it cannot be edited. */
export function useRecordEditor(record) {
  const navigation = useNavigation();
  // A form needs its light, which is gone once the airport has been removed from the device.
  const light = useLight(record.airportId, record.lightId);
  const canEdit = record.isEditable && light !== null && hasRecordEditor(record);
  return canEdit ? () => openRecordEditor(navigation, record) : undefined;
}

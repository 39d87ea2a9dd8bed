import { useTranslation } from 'react-i18next';

import { Text } from '@components/atoms/Text';
import { CardLine } from '@components/molecules/ListCard';

import { RecordCard } from './RecordCard';
import { useRecordEditor } from './useRecordEditor';

export function PendingRecordCard({ record }) {
  const { t } = useTranslation('syncStatus');
  const openEditor = useRecordEditor(record);
  const { isUploading, blocker, photoCount, uploadedPhotoCount } = record;
  return (
    <RecordCard
      record={record}
      pill={isUploading ? { tone: 'info', icon: 'cloud-upload-outline', label: t('uploading') } : undefined}
      trailing={
        openEditor && (
          <Text weight="bold" color="primary">
            {t('edit')}
          </Text>
        )
      }
      onPress={openEditor}
    >
      {uploadedPhotoCount > 0 && (
        <CardLine icon="image-outline">
          {t('photoProgress', { uploadedCount: uploadedPhotoCount, totalCount: photoCount })}
        </CardLine>
      )}
      {blocker && (
        <CardLine icon="pause-circle-outline" iconColor="warning">
          {t(`blocked.${blocker.reason}`, { context: blocker.kind, name: blocker.userName })}
        </CardLine>
      )}
    </RecordCard>
  );
}

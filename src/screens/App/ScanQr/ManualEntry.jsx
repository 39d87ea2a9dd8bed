import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Card } from '@components/atoms/Card';
import { Text } from '@components/atoms/Text';
import { TextField } from '@components/molecules/TextField';
import { useAdapters } from '@context/AdaptersContext';
import { useFeedback } from '@hooks/useFeedback';

export function ManualEntry({ value, error, onChangeText }) {
  const { t } = useTranslation('scanQr', { keyPrefix: 'manual' });
  const { clipboard } = useAdapters();
  const { showWarning } = useFeedback();

  async function pasteText() {
    const text = await clipboard.readText();
    if (text) {
      onChangeText(text);
    } else {
      showWarning(t('nothingToPaste'));
    }
  }

  return (
    <Card>
      <View>
        <Text role="heading" variant="subtitle" weight="bold">
          {t('title')}
        </Text>
        <Text color="textSecondary">{t('instructions')}</Text>
      </View>
      <TextField
        multiline
        label={t('label')}
        placeholder={t('placeholder')}
        value={value}
        error={error}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        onChangeText={onChangeText}
      />
      <Button variant="outline" size="compact" icon="content-paste" label={t('paste')} onPress={pasteText} />
    </Card>
  );
}
